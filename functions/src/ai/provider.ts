import * as logger from 'firebase-functions/logger';
import { defineSecret, defineString } from 'firebase-functions/params';
import OpenAI, { APIError, AuthenticationError, PermissionDeniedError } from 'openai';
import { AppError, type ErrorCode } from '../../../src/domain/errors';
import { REQUEST_TIMEOUT_MS } from '../../../src/domain/limits';

const aiUrl = defineString('AI_URL', { description: 'Base URL of an OpenAI-compatible API' });
const chatModel = defineString('AI_CHAT_MODEL', {
  description: 'Model with image input, structured output and streaming',
});
const transcriptionModel = defineString('AI_TRANSCRIPTION_MODEL', {
  description: 'Speech-to-text model',
});
export const aiApiKey = defineSecret('AI_API_KEY');

/** Ends before the app's own timeout, so that the app does not abandon a call that then counts. */
const PROVIDER_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 3000;

export interface Provider {
  client: OpenAI;
  chatModel: string;
  transcriptionModel: string;
  /** Pass it to every request: the client's own timeout does not bound a response body. */
  signal: AbortSignal;
}

/** Only the owner of a key can fix it, so a problem with the server's key is an outage. */
function getProviderErrorCode(error: unknown, hasOwnKey: boolean): ErrorCode {
  if (
    hasOwnKey &&
    (error instanceof AuthenticationError || error instanceof PermissionDeniedError)
  ) {
    return 'aiKeyRejected';
  }
  if (hasOwnKey && error instanceof APIError && error.type === 'insufficient_quota') {
    return 'aiQuotaExceeded';
  }
  return 'providerUnavailable';
}

/** Runs `work` under one deadline and converts its failure to an `AppError`. */
export async function callProvider<Result>(
  { ownKey, callerSignal }: { ownKey: string | null; callerSignal: AbortSignal | undefined },
  work: (provider: Provider) => Promise<Result>,
): Promise<Result> {
  const timeoutSignal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  const signal = callerSignal ? AbortSignal.any([timeoutSignal, callerSignal]) : timeoutSignal;
  // The app retries, and the client's debug log would hold request bodies.
  const client = new OpenAI({
    baseURL: aiUrl.value(),
    apiKey: ownKey ?? aiApiKey.value(),
    maxRetries: 0,
    logLevel: 'off',
  });
  try {
    return await work({
      client,
      chatModel: chatModel.value(),
      transcriptionModel: transcriptionModel.value(),
      signal,
    });
  } catch (error) {
    if (signal.aborted) {
      throw new AppError(
        'timeout',
        `The AI call was aborted or took over ${PROVIDER_TIMEOUT_MS} ms`,
      );
    }
    if (error instanceof AppError) {
      throw error;
    }
    // The provider's message can quote the key or the request, so it is never logged or returned.
    const httpStatus = error instanceof APIError ? error.status : undefined;
    const hasOwnKey = ownKey !== null;
    logger.warn('The AI provider failed', { httpStatus, hasOwnKey });
    throw new AppError(
      getProviderErrorCode(error, hasOwnKey),
      `The AI provider failed with HTTP status ${httpStatus}`,
    );
  }
}

/** Throws unless the model completed its answer. An interrupted stream has no `finishReason`. */
export function assertCompleted(finishReason: string | undefined, isRefused: boolean): void {
  if (isRefused || finishReason === 'content_filter') {
    throw new AppError('aiRefused', 'The model refused the request');
  }
  if (finishReason !== 'stop') {
    throw new AppError('aiIncomplete', `Expected finish_reason stop, received: ${finishReason}`);
  }
}
