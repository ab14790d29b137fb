/** Runs the rate, quote and store clients against a faulty provider, on a port of its own. */
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { findAppStoreSubscription } from './plus/appStore';
import { findPlayStoreSubscription } from './plus/playStore';
import { fetchQuotes, fetchSymbolMatches } from './quotes/quoteProvider';
import { fetchObservations } from './rates/rateProvider';

jest.mock('firebase-functions/logger');
jest.mock('./plus/jwt', () => ({ ...jest.requireActual('./plus/jwt'), signJwt: () => 'jwt' }));

const URL_PARAMETERS = ['RATES_URL', 'QUOTES_URL', 'APP_STORE_URL', 'PLAY_URL', 'PLAY_TOKEN_URL'];
const RATE_REQUEST = { currencies: ['USD'], startDate: '2024-07-10', endDate: '2024-07-10' };
const RATE_ROW = { date: '2024-07-10', base: 'EUR', quote: 'USD', rate: 1.0825 };

let sendResponse: (response: ServerResponse) => void;
let timeoutController: AbortController;

const server = createServer((request, response) =>
  request.url?.startsWith('/currencies')
    ? response.end(JSON.stringify([{ iso_code: 'USD' }]))
    : sendResponse(response),
);

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  URL_PARAMETERS.forEach(name => (process.env[name] = url));
  ['QUOTES_API_KEY', 'APP_STORE_PRIVATE_KEY', 'PLAY_PRIVATE_KEY'].forEach(
    name => (process.env[name] = 'key'),
  );
});

beforeEach(() => {
  timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe.each<[string, typeof sendResponse]>([
  ['never responds', () => timeoutController.abort()],
  [
    'stops in the middle of its body',
    response => response.write('[', () => timeoutController.abort()),
  ],
  ['resets the connection', response => response.destroy()],
  ['responds with HTTP 500', response => response.writeHead(500).end('{}')],
  ['responds with HTML', response => response.end('<html>Maintenance</html>')],
  ['responds with JSON of another shape', response => response.end('{"rates":7}')],
])('when the provider %s', (_description, sendFaultyResponse) => {
  beforeEach(() => {
    sendResponse = sendFaultyResponse;
  });

  test.each([
    ['a rate request', 'providerUnavailable', () => fetchObservations(RATE_REQUEST)],
    ['a symbol search', 'providerUnavailable', () => fetchSymbolMatches('shell')],
    ['an App Store verification', 'storeUnavailable', () => findAppStoreSubscription('1')],
    ['a Google Play verification', 'storeUnavailable', () => findPlayStoreSubscription('1')],
  ])('%s rejects with %s', async (_name, code, sendRequest) => {
    await expect(sendRequest()).rejects.toMatchObject({ code });
  });

  test('a quote is unavailable', async () => {
    expect(await fetchQuotes('US', ['AAPL'])).toMatchObject([
      { quote: null, error: 'unavailable' },
    ]);
  });
});

test.each([{ rate: 0 }, { rate: -1 }, { rate: 1e300 }, { rate: 1e-300 }, { base: 'GBP' }])(
  'a rate with %j is left out',
  async invalidFields => {
    const rows = [RATE_ROW, { ...RATE_ROW, date: '2024-07-09', ...invalidFields }];
    sendResponse = response => response.end(JSON.stringify(rows));

    expect(await fetchObservations(RATE_REQUEST)).toEqual([
      { currency: 'USD', date: '2024-07-10', rate: '1.0825' },
    ]);
  },
);
