import type { Listing, Quote } from '../../src/domain/quotes';
import type { HoldingFields } from '../../src/domain/records/holding';
import { holdingTable } from '../../src/repositories/holdingRepository';
import { storeQuoteResults } from '../../src/repositories/quoteRepository';
import type { Session } from '../../src/services/session';
import { addAccount, addRecord } from './records';

/** The default is 10 AAPL at a cost of USD 100, in a new investment account. */
export async function addHolding(session: Session, fields: Partial<HoldingFields> = {}) {
  const accountId =
    fields.accountId ?? (await addAccount(session, { name: 'Broker', kind: 'investment' })).id;
  return addRecord(session, holdingTable, {
    symbol: 'AAPL',
    exchange: 'US',
    name: null,
    quantity: '10',
    avgCost: '100',
    currency: 'USD',
    manualPrice: null,
    ...fields,
    accountId,
  });
}

/** The default is a live quote of USD 110 with a previous close of 105. */
export function addQuote(
  session: Session,
  { symbol, exchange }: Listing,
  fields: Partial<Quote> = {},
) {
  const nowMs = session.platform.clock.getTime();
  const quote = {
    price: '110',
    prevClose: '105',
    currency: 'USD',
    quotedAt: nowMs,
    isMarketOpen: true,
    fetchedAt: nowMs,
    ...fields,
  };
  return session.database.transact(writer =>
    storeQuoteResults(writer, [{ symbol, exchange, quote, error: null }]),
  );
}
