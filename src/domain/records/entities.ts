export const ENTITY_NAMES = [
  'profile',
  'account_group',
  'account',
  'category',
  'transaction',
  'budget',
  'bill',
  'bill_payment',
  'holding',
  'conflict',
  'ledger_entry',
  'settlement',
] as const;

export type EntityName = (typeof ENTITY_NAMES)[number];
