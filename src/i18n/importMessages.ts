import type { TFunction } from 'i18next';
import type { DecimalSeparator } from '../domain/csv/amountCells';
import type { SkippedRow, StatementProblem } from '../domain/csv/problems';

export function getSkipMessage(t: TFunction, { reason, value }: SkippedRow): string {
  return t(`dataTransfer.skipReasons.${reason}`, { value });
}

export function getProblemMessage(t: TFunction, problem: StatementProblem): string {
  if (problem.code === 'noReadableRows') {
    return t('dataTransfer.problems.noReadableRows', {
      lineNumber: problem.firstSkippedRow.lineNumber,
      reason: getSkipMessage(t, problem.firstSkippedRow),
    });
  }
  if ('value' in problem) {
    const { code, lineNumber, value } = problem;
    return t(`dataTransfer.problems.${code}`, { lineNumber, value });
  }
  return t(`dataTransfer.problems.${problem.code}`);
}

export function getSeparatorLabel(t: TFunction, separator: DecimalSeparator): string {
  return t(`dataTransfer.import.${separator === '.' ? 'decimalPoint' : 'decimalComma'}`);
}
