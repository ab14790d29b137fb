import { type AmountContext, type BillFormValues, createBillFormSchema } from './billForm';

const AMOUNT_CONTEXT: AmountContext = {
  decimalSeparator: ',',
  targetCurrencies: ['JPY'],
  today: '2024-07-10',
  findRate: (currency, rateDate) => ({
    rate: currency === 'JPY' ? '174.79' : '1',
    rateDate,
    isFinal: true,
  }),
};

const VALUES: BillFormValues = {
  type: 'expense',
  name: 'Internet',
  amount: '7,45',
  currency: 'EUR',
  accountId: 'account',
  categoryId: null,
  sharing: { ledgerId: 'ledger', splitWeights: { user: '1' } },
  frequency: 'monthly',
  interval: '1',
  dueDate: '2024-07-10',
  endDate: null,
  remindDays: 1,
};

function parseForm(values: Partial<BillFormValues>, storedEndDate: string | null = null) {
  return createBillFormSchema(AMOUNT_CONTEXT, storedEndDate).safeParse({ ...VALUES, ...values });
}

test('the amount accepts the decimal separator of the device', () => {
  expect(parseForm({}).data?.amount).toBe('7.45');
});

test.each([
  ['name', ' ', 'required'],
  ['amount', '0', 'notPositive'],
  ['amount', '1,234', 'tooManyDecimals'],
  ['amount', '9000000000000', 'tooLargeAfterConversion'],
  ['interval', '0', 'invalidInterval'],
  ['interval', '1,5', 'invalidInterval'],
  ['interval', '1000', 'invalidInterval'],
  ['accountId', null, 'required'],
  ['endDate', '2024-07-09', 'endBeforeDue'],
])('%s of %j is reported as %s', (field, value, message) => {
  expect(parseForm({ [field]: value }).error?.issues).toMatchObject([{ path: [field], message }]);
});

test('all invalid fields are reported together', () => {
  const issues = parseForm({ name: '', amount: '' }).error?.issues;

  expect(issues?.map(issue => issue.path)).toEqual([['name'], ['amount']]);
});

test('an ended bill can be saved with its end date', () => {
  expect(parseForm({ endDate: '2024-06-30' }, '2024-06-30').success).toBe(true);
});

test('an income bill is never shared', () => {
  expect(parseForm({ type: 'income' }).data).toMatchObject({ ledgerId: null, splitWeights: null });
});
