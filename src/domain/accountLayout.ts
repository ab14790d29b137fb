/** The order of accounts and their membership in groups. */
import type { Account, AccountGroup } from './records/account';

export interface AccountSection {
  /** Null for the accounts without a group. */
  group: AccountGroup | null;
  accounts: Account[];
}

/** A row of the reorderable list, in which an account belongs to the nearest group above it. */
type LayoutItem =
  | { id: string; group: AccountGroup; account?: never }
  | { id: string; group?: never; account: Account };

export interface AccountPosition {
  id: string;
  groupId: string | null;
  sort: number;
}

/**
 * Returns the unarchived accounts without a group, then those of each group. An account of a
 * deleted group has no group, so restoring the group restores its members.
 */
export function listAccountSections(
  accounts: readonly Account[],
  groups: readonly AccountGroup[],
): AccountSection[] {
  const findGroup = (account: Account) => groups.find(({ id }) => id === account.groupId) ?? null;
  return [null, ...groups].map(group => ({
    group,
    accounts: accounts.filter(account => !account.archived && findGroup(account) === group),
  }));
}

export function toLayoutItems(sections: readonly AccountSection[]): LayoutItem[] {
  return sections.flatMap(({ group, accounts }) => [
    ...(group ? [{ id: group.id, group }] : []),
    ...accounts.map(account => ({ id: account.id, account })),
  ]);
}

export function toAccountPositions(items: readonly LayoutItem[]): AccountPosition[] {
  const positions: AccountPosition[] = [];
  let groupId: string | null = null;
  for (const { id, group } of items) {
    if (group) {
      groupId = id;
    } else {
      positions.push({ id, groupId, sort: positions.length });
    }
  }
  return positions;
}
