import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import { AppError, type ErrorCode } from '../domain/errors';
import { errorDetailsSchema, type FunctionContract } from '../domain/functionContract';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import type { Cloud } from './Cloud';

/** A failure without details comes from the SDK or the platform, not from a function's handler. */
const ERROR_CODE_BY_SDK_CODE: Record<string, ErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signInRequired',
  'functions/internal': 'providerUnavailable',
  'functions/unavailable': 'providerUnavailable',
};

/**
 * The SDK reports both a crashed function and a failed connection as `internal`. Only the HTTP
 * status at the end of its message differs, which is 0 without a response.
 */
const NO_RESPONSE_SUFFIX = '[0]';

function classifyError(error: unknown): ErrorCode {
  if (!(error instanceof FunctionsError)) {
    return 'unknown';
  }
  if (error.message.endsWith(NO_RESPONSE_SUFFIX)) {
    return 'offline';
  }
  const details = errorDetailsSchema.safeParse(error.details).data;
  return details?.code ?? ERROR_CODE_BY_SDK_CODE[error.code] ?? 'unknown';
}

/** Calls a callable function and validates its response. Rejects with an `AppError`. */
export async function callFunction<Request, Response>(
  cloud: Cloud,
  contract: FunctionContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  const sendRequest = httpsCallableFromURL(
    cloud.functions,
    `${cloud.functionsUrl}/${contract.name}`,
    { timeout: REQUEST_TIMEOUT_MS },
  );
  try {
    const response = await sendRequest(request);
    return contract.responseSchema.parse(response.data);
  } catch (error) {
    throw new AppError(classifyError(error), `Function ${contract.name} failed: ${error}`, error);
  }
}
