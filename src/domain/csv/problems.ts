type SkipReason =
  | 'pending'
  | 'reverted'
  | 'balance'
  | 'unbalancedQuotes'
  | 'extraCells'
  | 'otherTable'
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'unknownDirection'
  | 'unknownCurrency'
  | 'textTooLong'
  | 'incompleteTransfer';

export interface SkippedRow {
  lineNumber: number;
  reason: SkipReason;
  /** The text that caused the row to be skipped. */
  value: string;
}

/** Why a whole file cannot be read, or the question that the user must answer first. */
export type StatementProblem =
  | {
      code:
        | 'tooManyRows'
        | 'notCsv'
        | 'noRows'
        | 'notTransactions'
        | 'missingDateColumn'
        | 'missingAmountColumn';
    }
  | { code: 'wrongEncoding'; lineNumber: number; value: string }
  | {
      code: 'ambiguousDate' | 'ambiguousNumber' | 'ambiguousCurrency';
      lineNumber: number;
      value: string;
    }
  | { code: 'noReadableRows'; firstSkippedRow: SkippedRow };

export class StatementError extends Error {
  constructor(readonly problem: StatementProblem) {
    super(`The statement cannot be read: ${problem.code}`);
    this.name = 'StatementError';
  }
}

/** Ends the reading of one row, which is then listed as skipped. */
export class RowError extends Error {
  constructor(readonly reason: SkipReason, readonly value = '') {
    super(`The row cannot be read: ${reason}`);
    this.name = 'RowError';
  }
}
