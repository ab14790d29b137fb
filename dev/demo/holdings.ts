import type { HoldingFields } from '../../src/domain/records/holding';
import { holdingTable } from '../../src/repositories/holdingRepository';
import type { RecordBatch } from '../../src/repositories/recordBatch';
import { DEMO_ACCOUNTS, getDemoId } from './demoAccounts';

type DemoHolding = Omit<HoldingFields, 'accountId' | 'manualPrice'>;

/** Each is a listing of the local quote provider. */
const DEMO_HOLDINGS: DemoHolding[] = [
  {
    symbol: 'AAPL',
    exchange: 'US',
    name: 'Apple Inc.',
    quantity: '42.5',
    avgCost: '210',
    currency: 'USD',
  },
  {
    symbol: 'SHEL',
    exchange: 'XLON',
    name: 'Shell plc',
    quantity: '270',
    avgCost: '24.5',
    currency: 'GBP',
  },
  {
    symbol: '7203',
    exchange: 'XJPX',
    name: 'Toyota Motor Corporation',
    quantity: '300',
    avgCost: '3110',
    currency: 'JPY',
  },
  {
    symbol: 'D05',
    exchange: 'XSES',
    name: 'DBS Group Holdings Ltd',
    quantity: '100',
    avgCost: '41.85',
    currency: 'SGD',
  },
];

export function seedDemoHoldings(batch: RecordBatch): Promise<void> {
  return batch.seed(
    holdingTable,
    DEMO_HOLDINGS.map(holding => ({
      ...holding,
      id: getDemoId('holding', holding.symbol),
      accountId: DEMO_ACCOUNTS.broker.id,
      manualPrice: null,
    })),
  );
}
