/** Records the activity of the year through the app's services. */
import { getDefaultCategoryId } from '../../../src/domain/defaultRecords';
import { createRandomId } from '../../../src/domain/ids';
import { TRANSACTION_DEFAULTS } from '../../../src/domain/records/transaction';
import type { Trade } from '../../../src/domain/trades';
import { listAccounts } from '../../../src/repositories/accountRepository';
import { saveAccount } from '../../../src/services/accounts';
import { recordTrade, saveHolding } from '../../../src/services/holdings';
import type { Session } from '../../../src/services/session';
import { requestTransfers } from '../../../src/services/settlements';
import { deleteTransaction, saveTransaction } from '../../../src/services/transactions';
import { importCsv } from '../csv';
import { createOnlineSession } from '../emulatorSessions';
import { addSettlement, addSharedExpense } from '../ledgers';
import { addBill, addBudget, payNextOccurrence } from '../planning';
import type { TestSession } from '../sessions';
import { shareLedger } from '../sharedLedger';
import { syncInOrder } from '../syncPhones';
import {
  type AccountName,
  ACCOUNTS,
  createEntry,
  type Entry,
  GROCERY_ENTRIES,
  GROCERY_LIMIT,
  MANUAL_ENTRIES,
  MEMBER_PAYMENTS,
  RENT_ENTRIES,
  SALARY_ENTRIES,
  SHARED_ENTRY,
  TODAY,
} from './activity';

type AccountIds = Record<AccountName, string>;

function setDate({ platform }: TestSession, date: string): void {
  platform.clock.setTime(new Date(`${date}T12:00:00`));
}

async function recordAccounts(phone: Session): Promise<AccountIds> {
  for (const [name, fields] of Object.entries(ACCOUNTS)) {
    await saveAccount(phone, { values: { ...fields, name, groupId: null } });
  }
  const accounts = await listAccounts(phone.database);
  return Object.fromEntries(accounts.map(({ name, id }) => [name, id])) as AccountIds;
}

async function recordEntry(phone: Session, accountIds: AccountIds, entry: Entry): Promise<string> {
  const { type, date, amount, currency, destination, chargedAmount, manualRate } = entry;
  const id = createRandomId();
  await saveTransaction(phone, {
    ...TRANSACTION_DEFAULTS,
    id,
    date,
    amount,
    currency,
    type: type === 'refund' ? 'expense' : type,
    isRefund: type === 'refund',
    accountId: accountIds[entry.account],
    toAccountId: destination ? accountIds[destination.account] : null,
    toAmount: destination?.amount ?? null,
    chargedAmount: chargedAmount ?? null,
    manualRate: manualRate ?? null,
    manualRateCurrency: manualRate ? 'SGD' : null,
    createdAt: phone.platform.clock.getTime(),
  });
  return id;
}

/** Adds a monthly bill and pays it on the date of each of `entries`. */
async function recordBill(phone: TestSession, accountId: string, entries: readonly Entry[]) {
  const [firstEntry] = entries;
  const bill = await addBill(phone, {
    accountId,
    type: firstEntry?.type === 'income' ? 'income' : 'expense',
    amount: firstEntry?.amount,
    firstDue: firstEntry?.date,
  });
  for (const { date } of entries) {
    setDate(phone, date);
    await payNextOccurrence(phone, bill.id);
  }
  setDate(phone, TODAY);
}

/** Imports two statements that overlap by two months. */
async function recordGroceries(phone: Session, accountId: string): Promise<void> {
  await addBudget(phone, {
    categoryId: getDefaultCategoryId('groceries'),
    month: '2024-01',
    limitAmount: GROCERY_LIMIT,
    hasRollover: true,
  });
  const lines = GROCERY_ENTRIES.map(({ date, amount }) => `${date},Market,Groceries,-${amount}`);
  for (const statementLines of [lines.slice(0, 7), lines.slice(5)]) {
    const statement = ['Date,Description,Category,Amount', ...statementLines].join('\n');
    await importCsv(phone, statement, { accountId });
  }
}

async function recordHoldings(phone: Session, accountId: string): Promise<void> {
  const positions: [
    Record<'symbol' | 'exchange' | 'currency' | 'quantity' | 'avgCost', string>,
    Trade,
  ][] = [
    [
      { symbol: 'FIXED', exchange: 'XLON', currency: 'GBP', quantity: '40', avgCost: '5' },
      { kind: 'buy', quantity: '20', price: '5.60' },
    ],
    [
      { symbol: '7203', exchange: 'XJPX', currency: 'JPY', quantity: '20', avgCost: '12500' },
      { kind: 'split', newShareCount: '5', oldShareCount: '1' },
    ],
  ];
  for (const [holding, trade] of positions) {
    const id = createRandomId();
    const fields = { ...holding, accountId, name: null, manualPrice: null };
    await saveHolding(phone, { id, fields, newAccountName: '' });
    await recordTrade(phone, { holdingId: id, trade });
  }
}

/** Shares expenses with two members, and posts the payments that settle them to `accountId`. */
async function recordLedger(phone: Session, accountId: string): Promise<string> {
  const members = await Promise.all(
    MEMBER_PAYMENTS.map(({ currency }) =>
      createOnlineSession({ today: TODAY, baseCurrency: currency }),
    ),
  );
  const ledgerId = await shareLedger(phone, ...members);
  const { date, amount } = SHARED_ENTRY;
  await addSharedExpense(phone, ledgerId, { date, amount, accountId });
  for (const [memberIndex, member] of members.entries()) {
    await addSharedExpense(member, ledgerId, MEMBER_PAYMENTS[memberIndex]);
  }
  await syncInOrder(...members, phone);
  for (const transfer of (await requestTransfers(phone, ledgerId)) ?? []) {
    await addSettlement(phone, { ledgerId, transfer, posting: { accountId, merchant: 'Member' } });
  }
  return ledgerId;
}

/** Returns the synced phone of a new user, and the id of their ledger. */
export async function recordYear() {
  const phone = await createOnlineSession({ today: TODAY });
  const accountIds = await recordAccounts(phone);
  await recordBill(phone, accountIds.Bank, SALARY_ENTRIES);
  await recordBill(phone, accountIds.Bank, RENT_ENTRIES);
  await recordGroceries(phone, accountIds.Card);
  await recordHoldings(phone, accountIds.Broker);
  for (const entry of MANUAL_ENTRIES) {
    await recordEntry(phone, accountIds, entry);
  }
  const deletedEntry = createEntry('expense', '2024-03-03', ['USD', '999.00'], 'Card');
  await deleteTransaction(phone, await recordEntry(phone, accountIds, deletedEntry));
  const ledgerId = await recordLedger(phone, accountIds.Bank);
  await phone.sync.syncNow();
  return { phone, ledgerId };
}
