import { getQuoteStatus } from './quotes';

test.each([
  [true, 15, 'live'],
  [true, 16, 'delayed'],
  [false, 600, 'closed'],
])(
  'a quote with isMarketOpen %s that is %i minutes old is %s',
  (isMarketOpen, minuteCount, status) => {
    const nowMs = minuteCount * 60_000;
    const quote = {
      price: '1',
      prevClose: '1',
      currency: 'USD',
      quotedAt: 0,
      fetchedAt: nowMs,
      isMarketOpen,
    };

    expect(getQuoteStatus(quote, nowMs)).toBe(status);
  },
);
