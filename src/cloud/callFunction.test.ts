import { z } from 'zod';
import { createTestCloud } from '../../test/support/sessions';
import { callFunction } from './callFunction';

const CONTRACT = { name: 'example', requestSchema: z.null(), responseSchema: z.null() };

afterEach(() => jest.restoreAllMocks());

function callExample() {
  return callFunction(createTestCloud(), CONTRACT, null);
}

test('a failed connection is reported as offline', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  await expect(callExample()).rejects.toMatchObject({ code: 'offline' });
});

test.each([500, 503])('a crash with HTTP status %d is reported as an outage', async status => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Server Error', { status }));

  await expect(callExample()).rejects.toMatchObject({ code: 'providerUnavailable' });
});

test('a refusal is reported with the code that the function sent', async () => {
  const error = { status: 'UNAVAILABLE', details: { code: 'storeUnavailable' } };
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ error }, { status: 503 }));

  await expect(callExample()).rejects.toMatchObject({ code: 'storeUnavailable' });
});
