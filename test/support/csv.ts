import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { ALL_DATES, type ExportKind } from '../../src/domain/csv/exportFormat';
import { StatementError, type StatementProblem } from '../../src/domain/csv/problems';
import {
  readStatement,
  type StatementSettings,
  suggestSettings,
} from '../../src/domain/csv/statement';
import { readTable } from '../../src/domain/csv/table';
import { createRandomId } from '../../src/domain/ids';
import { shareExport } from '../../src/services/export';
import { runImport } from '../../src/services/import';
import { type ImportChoices, previewImport } from '../../src/services/importPreview';
import type { Session } from '../../src/services/session';
import { toBytes } from '../fakes/fakeFilePicker';
import type { TestSession } from './sessions';

type FileContent = string | Uint8Array;
type ReadOptions = Partial<StatementSettings> & { encoding?: string };

export function readFixture(name: string): string {
  return readFileSync(join(__dirname, '../fixtures/statements', name), 'utf8');
}

/** Reads `content` with the suggested settings, for an SGD account. */
export async function readCsv(
  content: FileContent,
  { encoding = 'UTF-8', ...settings }: ReadOptions = {},
) {
  const yieldControl = async () => {};
  const table = await readTable(toBytes(content), encoding, yieldControl);
  const allSettings = { ...suggestSettings(table), ...settings };
  return readStatement(table, allSettings, () => 'SGD', yieldControl);
}

/** Returns null when `content` is readable. Any other error rejects. */
export async function findProblem(content: FileContent): Promise<StatementProblem | null> {
  try {
    await readCsv(content);
    return null;
  } catch (error) {
    if (error instanceof StatementError) {
      return error.problem;
    }
    throw error;
  }
}

/** Rejects when the file has a problem. */
export async function previewCsv(session: Session, text: string, choices: ImportChoices = {}) {
  const file = { id: createRandomId(), name: 'statement.csv', bytes: toBytes(text) };
  const preview = await previewImport(session, { file, choices });
  if (preview.problem) {
    throw new StatementError(preview.problem);
  }
  return { ...preview, fileName: file.name };
}

/** Returns the id of the import. */
export async function importCsv(session: Session, text: string, choices?: ImportChoices) {
  return runImport(session, await previewCsv(session, text, choices));
}

export async function exportCsv(
  session: TestSession,
  kind: ExportKind = 'transactions',
  range = ALL_DATES,
): Promise<string> {
  await shareExport(session, { range, kinds: [kind] });
  return session.platform.fileSharer.sharedFiles.pop()?.text ?? '';
}

export function parseCsvRecords(text: string): Record<string, string>[] {
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/** Returns a statement of `rowCount` distinct purchases of 1.00. */
export function createLongStatement(rowCount: number): string {
  const lines = Array.from({ length: rowCount }, (_, index) => `2024-07-01,Shop ${index},-1.00`);
  return ['Date,Description,Amount', ...lines].join('\n');
}
