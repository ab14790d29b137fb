import { addTransaction } from '../../test/support/records';
import { createTestSession } from '../../test/support/sessions';
import { fetchMarketData } from './marketData';
import { refreshRates } from './rates';

jest.mock('./marketData');

const PENDING_DATES = ['2023-03-01', '2021-03-01', '2019-03-01'];

/** Returns the past dates that a refresh requests, when each request resolves to `response`. */
async function listRequestedDates(response: { rates: [] } | null): Promise<string[]> {
  const session = await createTestSession({ today: '2024-07-10' });
  session.platform.isOnline.setValue(true);
  for (const date of PENDING_DATES) {
    await addTransaction(session, { currency: 'USD', date });
  }
  const fetchMock = jest.mocked(fetchMarketData).mockClear().mockResolvedValue(response);

  await refreshRates(session);

  return fetchMock.mock.calls
    .map(([, , request]) => (request as { startDate: string }).startDate)
    .filter(date => date !== '2024-07-10');
}

test('a refresh requests the dates of pending transactions of every year, newest first', async () => {
  expect(await listRequestedDates({ rates: [] })).toEqual(PENDING_DATES);
});

test('a refresh requests no earlier year after a request fails', async () => {
  expect(await listRequestedDates(null)).toEqual(PENDING_DATES.slice(0, 1));
});
