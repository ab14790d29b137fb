/** Tells whether a bill payment's transaction is deleted, without reading the live transactions. */
export const DELETED_TRANSACTION_INDEXES = [
  'CREATE INDEX transactions_deleted ON transactions (id) WHERE deleted = 1',
];
