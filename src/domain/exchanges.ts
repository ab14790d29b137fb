/** An exchange's id is its ISO 10383 market identifier code (MIC), except `US` and `OTHER`. */
export const EXCHANGE_CURRENCIES = {
  US: 'USD',
  XTSE: 'CAD',
  XLON: 'GBP',
  XETR: 'EUR',
  XPAR: 'EUR',
  XAMS: 'EUR',
  XBRU: 'EUR',
  XLIS: 'EUR',
  XMIL: 'EUR',
  XSWX: 'CHF',
  XJPX: 'JPY',
  XHKG: 'HKD',
  XSHG: 'CNY',
  XSHE: 'CNY',
  XSES: 'SGD',
  XKRX: 'KRW',
  XNSE: 'INR',
  XBOM: 'INR',
  XASX: 'AUD',
  XJSE: 'ZAR',
  XTAE: 'ILS',
} as const;

export type ExchangeId = keyof typeof EXCHANGE_CURRENCIES;

export const EXCHANGE_IDS = Object.keys(EXCHANGE_CURRENCIES) as ExchangeId[];

/** The exchange of a holding that is priced only by its typed price. */
export const OTHER_EXCHANGE = 'OTHER';

/** A US ticker is unique across these venues, so they count as one exchange. */
const US_MICS = ['XNYS', 'XNAS', 'XNGS', 'XNMS', 'XNCM', 'XASE', 'ARCX', 'BATS'];

export function findExchange(idOrMic: string): ExchangeId | null {
  return US_MICS.includes(idOrMic) ? 'US' : EXCHANGE_IDS.find(id => id === idOrMic) ?? null;
}
