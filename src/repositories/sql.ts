import type { SqlWriter } from '../database/Database';
import { splitIntoChunks } from '../domain/collections';
import type { SqlValue } from '../platform/SqlDatabase';

/** A subquery over one parameter that holds a JSON array, so a list of any length is one value. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** Keeps a statement below SQLite's limit of 32,766 parameters for up to 300 columns. */
const ROWS_PER_STATEMENT = 100;

/** Returns `text` with the wildcards of `LIKE ? ESCAPE '\'` escaped. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

interface UpsertTarget {
  tableName: string;
  columnNames: readonly string[];
  keyColumnNames: readonly string[];
}

/** Each of `rows` holds its values in the order of `columnNames`. */
export async function upsertRows(
  writer: SqlWriter,
  { tableName, columnNames, keyColumnNames }: UpsertTarget,
  rows: readonly SqlValue[][],
): Promise<void> {
  const rowPlaceholder = `(${columnNames.map(() => '?').join(',')})`;
  const assignments = columnNames
    .filter(name => !keyColumnNames.includes(name))
    .map(name => `${name} = excluded.${name}`);
  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    await writer.execute(
      `INSERT INTO ${tableName} (${columnNames.join(',')})
       VALUES ${chunk.map(() => rowPlaceholder).join(',')}
       ON CONFLICT (${keyColumnNames.join(',')}) DO UPDATE SET ${assignments.join(',')}`,
      ([] as SqlValue[]).concat(...chunk),
    );
  }
}
