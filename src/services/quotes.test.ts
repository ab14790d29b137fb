import { addHolding } from '../../test/support/holdings';
import { createTestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { callFunction } from '../cloud/callFunction';
import { QUOTE_REFRESH_INTERVAL_MS } from '../domain/quotes';
import { refreshQuotes, startQuotePolling, startQuoteRefresh } from './quotes';
import type { Session } from './session';

jest.mock('../cloud/callFunction');
const callFunctionMock = jest.mocked(callFunction);

beforeEach(() => {
  callFunctionMock.mockReset().mockResolvedValue({ results: [] });
});

async function createSessionWithHolding() {
  const session = await createTestSession();
  await addHolding(session);
  session.platform.isOnline.setValue(true);
  return session;
}

function waitForCallCount(callCount: number) {
  return waitUntil(() => expect(callFunctionMock).toHaveBeenCalledTimes(callCount));
}

/** A task that was just triggered has made its request after two turns of the event loop. */
async function runTriggeredTasks({ platform }: Session) {
  await platform.clock.yieldToUi();
  await platform.clock.yieldToUi();
}

test('polling refreshes the quotes every 60 seconds', async () => {
  const session = await createSessionWithHolding();
  const stopPolling = startQuotePolling(session);
  await runTriggeredTasks(session);

  session.platform.clock.advanceTime(QUOTE_REFRESH_INTERVAL_MS);

  await waitForCallCount(2);
  stopPolling();
});

test('without polling, quotes do not refresh on a timer', async () => {
  const session = await createSessionWithHolding();
  const stopRefresh = startQuoteRefresh(session);
  await runTriggeredTasks(session);

  session.platform.clock.advanceTime(10 * QUOTE_REFRESH_INTERVAL_MS);
  await runTriggeredTasks(session);

  expect(callFunctionMock).toHaveBeenCalledTimes(1);
  stopRefresh();
});

test('quotes refresh on return to the foreground', async () => {
  const session = await createSessionWithHolding();
  const stopRefresh = startQuoteRefresh(session);
  await runTriggeredTasks(session);

  session.platform.appStatus.setValue('background');
  session.platform.appStatus.setValue('active');
  await waitForCallCount(2);
  stopRefresh();
});

test('101 listings take two requests', async () => {
  const session = await createSessionWithHolding();
  for (let index = 0; index < 100; index++) {
    await addHolding(session, { symbol: `S${index}` });
  }

  await refreshQuotes(session);

  expect(callFunctionMock).toHaveBeenCalledTimes(2);
});

test('a duplicate listing and a holding on another exchange are not requested', async () => {
  const session = await createSessionWithHolding();
  await addHolding(session);
  await addHolding(session, { symbol: 'PRIVATE', exchange: 'OTHER' });

  await refreshQuotes(session);

  expect(callFunctionMock.mock.calls[0]?.[2]).toEqual({
    listings: [{ symbol: 'AAPL', exchange: 'US' }],
  });
});
