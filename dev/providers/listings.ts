/** The listings of the local quote provider. Imports nothing from Node. */
import { hashText } from './syntheticRates';

interface LocalListing {
  symbol: string;
  mic: string;
  name: string;
  /** As the provider spells it; `GBp`, `ZAc` and `ILA` are minor units. */
  currency: string;
  prevClose: number;
  /** A fixed price; without one the price moves every minute. */
  price?: number;
}

const LISTING_ROWS: [string, string, string, string, number, number?][] = [
  ['AAPL', 'XNGS', 'Apple Inc.', 'USD', 250.1],
  ['MSFT', 'XNGS', 'Microsoft Corporation', 'USD', 468.2],
  ['NVDA', 'XNGS', 'NVIDIA Corporation', 'USD', 176.4],
  ['BRK.B', 'XNYS', 'Berkshire Hathaway Inc.', 'USD', 492.5],
  ['VOO', 'ARCX', 'Vanguard S&P 500 ETF', 'USD', 604.3],
  ['SHEL', 'XNYS', 'Shell plc ADR', 'USD', 71.2],
  ['SHOP', 'XTSE', 'Shopify Inc.', 'CAD', 198.6],
  ['SHEL', 'XLON', 'Shell plc', 'GBp', 2691],
  ['VWRA', 'XLON', 'Vanguard FTSE All-World ETF', 'USD', 164.8],
  ['SAP', 'XETR', 'SAP SE', 'EUR', 231.4],
  ['MC', 'XPAR', 'LVMH', 'EUR', 598.7],
  ['ASML', 'XAMS', 'ASML Holding N.V.', 'EUR', 884.1],
  ['ABI', 'XBRU', 'Anheuser-Busch InBev', 'EUR', 54.3],
  ['EDP', 'XLIS', 'EDP S.A.', 'EUR', 3.9],
  ['ENI', 'XMIL', 'Eni S.p.A.', 'EUR', 15.6],
  ['NESN', 'XSWX', 'Nestlé S.A.', 'CHF', 79.8],
  ['7203', 'XJPX', 'Toyota Motor Corporation', 'JPY', 2980],
  ['0700', 'XHKG', 'Tencent Holdings Limited', 'HKD', 612],
  ['600519', 'XSHG', 'Kweichow Moutai Co., Ltd.', 'CNY', 1432],
  ['002594', 'XSHE', 'BYD Company Limited', 'CNY', 98.4],
  ['D05', 'XSES', 'DBS Group Holdings Ltd', 'SGD', 53.9],
  ['005930', 'XKRX', 'Samsung Electronics Co., Ltd.', 'KRW', 101500],
  ['INFY', 'XNSE', 'Infosys Limited', 'INR', 1548],
  ['TCS', 'XBOM', 'Tata Consultancy Services', 'INR', 3140],
  ['BHP', 'XASX', 'BHP Group Limited', 'AUD', 43.2],
  ['NPN', 'XJSE', 'Naspers Limited', 'ZAc', 121000],
  ['TEVA', 'XTAE', 'Teva Pharmaceutical Industries', 'ILA', 8120],
  ['FIXED', 'XNYS', 'Fixed Price Inc.', 'USD', 105, 110],
  ['FIXED', 'XLON', 'Fixed Price plc', 'GBp', 520, 525],
];

export const LOCAL_LISTINGS: LocalListing[] = LISTING_ROWS.map(
  ([symbol, mic, name, currency, prevClose, price]) => ({
    symbol,
    mic,
    name,
    currency,
    prevClose,
    price,
  }),
);

/** Quotes of these exchanges are 20 minutes old while the market is open. */
const DELAYED_MICS = ['XJPX', 'XKRX'];
/** These markets closed 6 hours ago. */
const CLOSED_MICS = ['XSES', 'XASX'];

const MINUTE_MS = 60_000;

function getQuoteAgeMinutes(mic: string): number {
  if (CLOSED_MICS.includes(mic)) {
    return 360;
  }
  return DELAYED_MICS.includes(mic) ? 20 : 0;
}

/** Stays within 2% of the previous close, and does not move while the market is closed. */
function getPrice({ symbol, prevClose }: LocalListing, minuteIndex: number): number {
  const hash = hashText(symbol);
  const change = 0.004 - 0.012 * Math.sin(hash) + 0.003 * Math.sin(minuteIndex / 7 + hash);
  return Number((prevClose * (1 + change)).toFixed(prevClose > 1000 ? 0 : 2));
}

/** Returns the body of a Twelve Data `/quote` response. */
export function createQuoteBody(listing: LocalListing, nowMs: number) {
  const isMarketOpen = !CLOSED_MICS.includes(listing.mic);
  const minuteIndex = Math.floor(nowMs / MINUTE_MS) - getQuoteAgeMinutes(listing.mic);
  const price = listing.price ?? getPrice(listing, isMarketOpen ? minuteIndex : 0);
  return {
    symbol: listing.symbol,
    name: listing.name,
    mic_code: listing.mic,
    currency: listing.currency,
    timestamp: (minuteIndex - 180) * 60,
    last_quote_at: minuteIndex * 60,
    close: price.toFixed(5),
    previous_close: listing.prevClose.toFixed(5),
    is_market_open: isMarketOpen,
  };
}
