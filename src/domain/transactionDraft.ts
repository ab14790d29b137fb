import type { TransactionFields } from './records/transaction';

/** Values that prefill the transaction editor. Nothing is stored until the user saves. */
export type TransactionDraft = Partial<
  Pick<
    TransactionFields,
    | 'type'
    | 'amount'
    | 'currency'
    | 'date'
    | 'accountId'
    | 'categoryId'
    | 'merchant'
    | 'note'
    | 'ledgerId'
    | 'splitWeights'
    | 'source'
    | 'receiptFile'
  >
>;
