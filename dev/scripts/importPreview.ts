/** Prints what the app's statement reader makes of a file, or the message that the user would see. */
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { DEFAULT_ENCODING } from '../../src/domain/csv/decoding';
import { checkImportByteCount } from '../../src/domain/csv/limits';
import { StatementError } from '../../src/domain/csv/problems';
import {
  readStatement,
  statementSettingsSchema,
  suggestSettings,
} from '../../src/domain/csv/statement';
import { readTable } from '../../src/domain/csv/table';
import { AppError } from '../../src/domain/errors';
import { getProblemMessage, getSkipMessage } from '../../src/i18n/importMessages';
import { getErrorMessage } from '../../src/i18n/messages';
import { createTranslator } from '../../src/i18n/translator';

const USAGE =
  'Usage: import:preview FILE [--encoding NAME] [--date-order dmy|mdy|ymd] ' +
  '[--decimal-separator .|,] [--currency CODE]';

/** The app uses the target account's currency; this script has no account. */
const DEFAULT_CURRENCY = 'USD';

const { t } = createTranslator('en', { region: '', decimalSeparator: '.', groupingSeparator: ',' });

async function previewFile() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      'date-order': { type: 'string' },
      'decimal-separator': { type: 'string' },
      currency: { type: 'string' },
    },
  });
  const [path] = positionals;
  if (path === undefined || positionals.length > 1) {
    throw new Error(USAGE);
  }
  checkImportByteCount(statSync(path).size);
  const yieldControl = async () => {};
  const encoding = values.encoding ?? DEFAULT_ENCODING;
  const table = await readTable(readFileSync(path), encoding, yieldControl);
  const settings = statementSettingsSchema.parse({
    ...suggestSettings(table),
    dateOrder: values['date-order'] ?? null,
    decimalSeparator: values['decimal-separator'] ?? null,
    currency: values.currency?.toUpperCase() ?? null,
  });
  const statement = await readStatement(table, settings, () => DEFAULT_CURRENCY, yieldControl);
  return {
    rows: statement.rows.map(({ date, amount, currency, merchant }) => ({
      date,
      amount,
      currency,
      merchant,
    })),
    skippedRows: statement.skippedRows.map(row => ({
      lineNumber: row.lineNumber,
      reason: getSkipMessage(t, row),
    })),
  };
}

function describeError(error: Error): string {
  if (error instanceof StatementError) {
    return getProblemMessage(t, error.problem);
  }
  if (error instanceof z.ZodError) {
    return `${z.prettifyError(error)}\n${USAGE}`;
  }
  return error instanceof AppError ? getErrorMessage(t, error) : error.message;
}

previewFile().then(
  preview => console.log(JSON.stringify(preview, null, 2)),
  error => {
    console.error(describeError(error));
    process.exitCode = 1;
  },
);
