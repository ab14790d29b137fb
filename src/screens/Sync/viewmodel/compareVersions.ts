import { serializeValue } from '../../../domain/records/conflict';
import type { Translator } from '../../../i18n/translator';
import type { ConflictDetail } from '../../../services/conflicts';

export interface FieldComparison {
  name: string;
  label: string;
  losingText: string;
  winningText: string;
  isDifferent: boolean;
}

/** Are listed also when both versions agree, so that the user recognizes the record. */
const IDENTIFYING_FIELD_NAMES = ['name', 'merchant', 'symbol', 'amount', 'date', 'month'];

const FIELD_NAMES_BY_FORMAT = {
  reference: ['accountId', 'toAccountId', 'categoryId', 'parentId', 'groupId', 'ledgerId'],
  presence: ['importId', 'receiptFile', 'transactionId', 'billId'],
  money: ['amount', 'openingBalance', 'limitAmount'],
  decimal: ['toAmount', 'chargedAmount', 'manualRate', 'quantity', 'avgCost', 'manualPrice'],
  date: ['date', 'dueDate', 'firstDue', 'endDate'],
  month: ['month'],
  instant: ['createdAt', 'paidAt'],
  choice: ['type', 'kind', 'frequency', 'theme', 'source'],
  weights: ['splitWeights'],
};

type Format = keyof typeof FIELD_NAMES_BY_FORMAT;

function findFormat(fieldName: string): Format | undefined {
  const formats = Object.keys(FIELD_NAMES_BY_FORMAT) as Format[];
  return formats.find(format => FIELD_NAMES_BY_FORMAT[format].includes(fieldName));
}

function formatField(
  { t, formatter }: Translator,
  nameById: ReadonlyMap<string, string>,
  fields: Record<string, unknown>,
  fieldName: string,
): string {
  const value = fields[fieldName];
  const format = findFormat(fieldName);
  if (typeof value === 'boolean' || format === 'presence') {
    return value ? t('sync.conflict.yes') : t('sync.conflict.no');
  }
  if (value === null) {
    return t('common.none');
  }
  const text = String(value);
  switch (format) {
    case 'reference':
      return nameById.get(text) ?? t('sync.conflict.unavailable');
    case 'money':
      return formatter.formatMoney(text, String(fields.currency));
    case 'decimal':
      return formatter.formatAmount(text);
    case 'date':
      return formatter.formatDate(text, 'dayMonthYear');
    case 'month':
      return formatter.formatDate(text, 'monthYear');
    case 'instant':
      return formatter.formatInstant(Number(value), 'dayMonthTime');
    case 'choice':
      return t(`sync.values.${text}`, { defaultValue: text });
    case 'weights':
      return t('sync.conflict.participantWeights', {
        weights: Object.values(value as object).join(' : '),
      });
    default:
      return text;
  }
}

/** Returns the fields that differ, after the fields that identify the record. */
export function compareVersions(
  translator: Translator,
  nameById: ReadonlyMap<string, string>,
  { losing, winning }: ConflictDetail,
): FieldComparison[] {
  const losingFields: Record<string, unknown> = { ...losing.fields, deleted: losing.deleted };
  const winningFields: Record<string, unknown> = { ...winning.fields, deleted: winning.deleted };
  const isDifferent = (name: string) =>
    serializeValue(losingFields[name]) !== serializeValue(winningFields[name]);
  const fieldNames = new Set([
    ...IDENTIFYING_FIELD_NAMES.filter(name => losingFields[name] || winningFields[name]),
    ...Object.keys(losingFields).filter(isDifferent),
  ]);
  return [...fieldNames].map(name => ({
    name,
    label: translator.t(`sync.fields.${name}`, { defaultValue: name }),
    losingText: formatField(translator, nameById, losingFields, name),
    winningText: formatField(translator, nameById, winningFields, name),
    isDifferent: isDifferent(name),
  }));
}
