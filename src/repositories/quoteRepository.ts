import type { SqlReader, SqlWriter } from '../database/Database';
import type { QuoteResult } from '../domain/quotes';

/** A result without a quote keeps the cached quote. */
export function storeQuoteResults(
  writer: SqlWriter,
  results: readonly QuoteResult[],
): Promise<void> {
  return writer.execute(
    `INSERT INTO quotes (symbol, exchange, quote, error)
     SELECT value ->> 'symbol', value ->> 'exchange', value ->> 'quote', value ->> 'error'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET quote = ifnull(excluded.quote, quote), error = excluded.error`,
    [JSON.stringify(results)],
  );
}

export async function listQuoteResults(reader: SqlReader): Promise<QuoteResult[]> {
  const rows = await reader.query<Omit<QuoteResult, 'quote'> & { quote: string | null }>(
    'SELECT symbol, exchange, quote, error FROM quotes',
  );
  return rows.map(row => ({ ...row, quote: row.quote === null ? null : JSON.parse(row.quote) }));
}
