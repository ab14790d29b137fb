import type { AccountFormOutput } from '../domain/accountForm';
import type { AccountPosition } from '../domain/accountLayout';
import { indexById } from '../domain/collections';
import { AppError } from '../domain/errors';
import { createRandomId } from '../domain/ids';
import { isWithinAmountLimit, negateAmount, sumAmounts } from '../domain/money';
import type { AccountFields } from '../domain/records/account';
import { getNextSort } from '../domain/sortOrder';
import {
  accountGroupTable,
  accountTable,
  isAccountReferenced,
  listAccountGroups,
  listAccounts,
} from '../repositories/accountRepository';
import { getAccountBalance } from '../repositories/balanceRepository';
import { getRecord } from '../repositories/recordTable';
import { getToday, type Session } from './session';

type AccountInput = AccountFormOutput & Pick<AccountFields, 'groupId'>;

/** Creates an account when `accountId` is undefined. An edit keeps the currency and the balance. */
export function saveAccount(
  session: Session,
  { accountId, values }: { accountId?: string; values: AccountInput },
): Promise<void> {
  const { name, kind, groupId } = values;
  return session.records.write(async batch => {
    if (accountId === undefined) {
      const sort = getNextSort(await listAccounts(batch.sql));
      await batch.save(accountTable, [{ ...values, id: createRandomId(), sort, archived: false }]);
    } else {
      await batch.update(accountTable, accountId, { name, kind, groupId });
    }
  });
}

export function setAccountArchived(
  session: Session,
  { accountId, archived }: { accountId: string; archived: boolean },
): Promise<void> {
  return session.records.write(batch => batch.update(accountTable, accountId, { archived }));
}

/** Leaves an account that a transaction, bill or holding references unchanged. */
export function deleteAccountIfUnused(
  session: Session,
  accountId: string,
): Promise<'deleted' | 'referenced'> {
  return session.records.write(async batch => {
    if (await isAccountReferenced(batch.sql, accountId)) {
      return 'referenced';
    }
    await batch.remove(accountTable, [accountId]);
    return 'deleted';
  });
}

export function restoreAccount(session: Session, accountId: string): Promise<void> {
  return session.records.write(batch => batch.restore(accountTable, [accountId]));
}

/** Changes the opening balance so that today's balance, without holdings, equals `balance`. */
export function adjustBalance(
  session: Session,
  { accountId, balance }: { accountId: string; balance: string },
): Promise<void> {
  return session.records.write(async batch => {
    const account = await getRecord(batch.sql, accountTable, accountId);
    const current = await getAccountBalance(batch.sql, accountId, getToday(session));
    const openingBalance = sumAmounts(
      [account.openingBalance, balance, negateAmount(current.amount)],
      account.currency,
    );
    if (!isWithinAmountLimit(openingBalance)) {
      throw new AppError('invalidInput', 'openingBalance would exceed the amount limit');
    }
    await batch.update(accountTable, accountId, { openingBalance });
  });
}

/** Edits only the accounts whose position differs, so the others cause no sync conflict. */
export function saveAccountPositions(
  session: Session,
  positions: readonly AccountPosition[],
): Promise<void> {
  const positionById = indexById(positions);
  return session.records.write(async batch => {
    const movedAccounts = (await listAccounts(batch.sql)).flatMap(account => {
      const { groupId, sort } = positionById.get(account.id) ?? account;
      const isUnchanged = groupId === account.groupId && sort === account.sort;
      return isUnchanged ? [] : [{ ...account, groupId, sort }];
    });
    await batch.save(accountTable, movedAccounts);
  });
}

/** Creates a group when `groupId` is undefined. Returns the group's id. */
export function saveAccountGroup(
  session: Session,
  { groupId, name }: { groupId?: string; name: string },
): Promise<string> {
  return session.records.write(async batch => {
    if (groupId !== undefined) {
      await batch.update(accountGroupTable, groupId, { name });
      return groupId;
    }
    const id = createRandomId();
    const sort = getNextSort(await listAccountGroups(batch.sql));
    await batch.save(accountGroupTable, [{ id, name, sort }]);
    return id;
  });
}

export function saveGroupOrder(session: Session, groupIds: readonly string[]): Promise<void> {
  return session.records.write(async batch => {
    const movedGroups = (await listAccountGroups(batch.sql)).flatMap(group => {
      const sort = groupIds.indexOf(group.id);
      return sort === -1 || sort === group.sort ? [] : [{ ...group, sort }];
    });
    await batch.save(accountGroupTable, movedGroups);
  });
}

/** The group's accounts are not edited; see `listAccountSections`. */
export function deleteAccountGroup(session: Session, groupId: string): Promise<void> {
  return session.records.write(batch => batch.remove(accountGroupTable, [groupId]));
}

export function restoreAccountGroup(session: Session, groupId: string): Promise<void> {
  return session.records.write(batch => batch.restore(accountGroupTable, [groupId]));
}
