import { z } from 'zod';
import { createFakeClock } from '../../test/fakes/fakeClock';
import { interceptStreams, waitForStream } from '../../test/fakes/fakeXmlHttpRequest';
import { createTestCloud } from '../../test/support/sessions';
import { streamFunction } from './streamFunction';

const CONTRACT = {
  name: 'example',
  requestSchema: z.null(),
  responseSchema: z.object({ answer: z.string() }),
};

async function startStream() {
  const cloud = createTestCloud();
  interceptStreams(cloud);
  const clock = createFakeClock(0);
  const abortController = new AbortController();
  const chunks: string[] = [];
  const result = streamFunction(cloud, CONTRACT, null, {
    clock,
    signal: abortController.signal,
    onChunk: text => chunks.push(text),
  });
  return { request: await waitForStream(), result, chunks, clock, abortController };
}

test('chunks are delivered before the result, across pings and split events', async () => {
  const { request, result, chunks } = await startStream();

  request.receiveText(': ping\n\ndata: {"mess');
  request.receiveText('age":"Hello "}\n\n');
  expect(chunks).toEqual(['Hello ']);

  request.receiveEvent({ result: { answer: 'Hello there' } });
  expect(await result).toEqual({ answer: 'Hello there' });
});

test('an error event under HTTP 200 rejects with its code', async () => {
  const { request, result } = await startStream();

  request.receiveEvent({
    error: { status: 'FAILED_PRECONDITION', details: { code: 'aiRefused' } },
  });

  await expect(result).rejects.toMatchObject({ code: 'aiRefused' });
});

test.each([
  [401, 'signInRequired'],
  [503, 'providerUnavailable'],
])('HTTP status %i rejects with %s', async (status, code) => {
  const { request, result } = await startStream();

  request.receiveText('', status);

  await expect(result).rejects.toMatchObject({ code });
});

test('a failed connection rejects with offline', async () => {
  const { request, result } = await startStream();

  request.onerror();

  await expect(result).rejects.toMatchObject({ code: 'offline' });
});

test('a stream without a result rejects with timeout after 30 seconds', async () => {
  const { request, result, clock } = await startStream();
  request.receiveEvent({ message: 'Hello' });

  clock.advanceTime(30_000);

  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('an event that is not JSON rejects the call', async () => {
  const { request, result } = await startStream();

  request.receiveText('data: <html>\n\n');

  await expect(result).rejects.toMatchObject({ code: 'unknown' });
});

test('aborting closes the connection', async () => {
  const { request, result, abortController } = await startStream();

  abortController.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(request.isAborted).toBe(true);
});
