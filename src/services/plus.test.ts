import { createTestSession } from '../../test/support/sessions';
import { waitUntil } from '../../test/support/waitUntil';
import { startEntitlementRefresh } from './plus';

afterEach(() => jest.restoreAllMocks());

test('an outage during the background refresh is not reported as a defect', async () => {
  const session = await createTestSession();
  const { isOnline, appStatus, crashReporter } = session.platform;
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response('Service Unavailable', { status: 503 }));
  isOnline.setValue(true);

  const stopRefresh = startEntitlementRefresh(session);
  await waitUntil(() => expect(fetchSpy).toHaveBeenCalledTimes(1));
  // Runs never overlap, so a second request shows that the first run has ended.
  appStatus.setValue('background');
  appStatus.setValue('active');
  await waitUntil(() => expect(fetchSpy).toHaveBeenCalledTimes(2)).finally(stopRefresh);

  expect(crashReporter.reportedErrors).toEqual([]);
});
