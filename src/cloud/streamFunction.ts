/** The SDK's own `stream()` needs fetch streams, which React Native lacks, so this uses XHR. */
import EventSource from 'react-native-sse';
import { z } from 'zod';
import { AppError } from '../domain/errors';
import { errorDetailsSchema, type FunctionContract } from '../domain/functionContract';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import type { Clock } from '../platform/Clock';
import { waitWithTimeout } from '../platform/timeout';
import type { Cloud } from './Cloud';

export interface StreamOptions {
  clock: Clock;
  /** Closes the connection and rejects the call. */
  signal: AbortSignal;
  onChunk(text: string): void;
}

/** The callable protocol reports an error as an event, under HTTP 200. */
const streamEventSchema = z.union([
  z.object({ message: z.string() }),
  z.object({ error: z.object({ details: errorDetailsSchema }) }),
  z.object({ result: z.looseObject({}) }),
]);

const HTTP_UNAUTHORIZED = 401;

async function getIdToken({ auth }: Cloud): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) {
    throw new AppError('signInRequired', 'auth.currentUser is null');
  }
  return auth.currentUser.getIdToken().catch(error => {
    const code = error.code === 'auth/network-request-failed' ? 'offline' : 'signInRequired';
    throw new AppError(code, `getIdToken failed: ${error}`, error);
  });
}

/** `httpStatus` is 0 when the connection failed. */
function createConnectionError(httpStatus: number): AppError {
  const message = `The stream failed with HTTP status ${httpStatus}`;
  if (httpStatus === HTTP_UNAUTHORIZED) {
    return new AppError('signInRequired', message);
  }
  return new AppError(httpStatus === 0 ? 'offline' : 'providerUnavailable', message);
}

/** Calls a callable function that sends text chunks before its result. */
export async function streamFunction<Request, Response>(
  cloud: Cloud,
  contract: FunctionContract<Request, Response>,
  request: NoInfer<Request>,
  { clock, signal, onChunk }: StreamOptions,
): Promise<Response> {
  const source = new EventSource(`${cloud.functionsUrl}/${contract.name}`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${await getIdToken(cloud)}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify({ data: request }),
    lineEndingCharacter: '\n',
    timeoutBeforeConnection: 0,
    // Any other value repeats the request after the response has ended.
    pollingInterval: 0,
  });
  const response = new Promise<Response>((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`signal aborted the call to ${contract.name}`));
    if (signal.aborted) {
      rejectAsAborted();
    }
    signal.addEventListener('abort', rejectAsAborted);

    source.addEventListener('error', event =>
      reject(createConnectionError(event.type === 'error' ? event.xhrStatus : 0)),
    );
    source.addEventListener('message', ({ data }) => {
      try {
        const event = streamEventSchema.parse(JSON.parse(String(data)));
        if ('message' in event) {
          onChunk(event.message);
        } else if ('error' in event) {
          reject(new AppError(event.error.details.code, `Function ${contract.name} failed`));
        } else {
          resolve(contract.responseSchema.parse(event.result));
        }
      } catch (error) {
        reject(new AppError('unknown', `${contract.name} sent an invalid event`, error));
      }
    });
  });
  try {
    return await waitWithTimeout(clock, REQUEST_TIMEOUT_MS, response);
  } finally {
    source.close();
  }
}
