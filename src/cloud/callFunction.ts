import { FunctionsError, httpsCallableFromURL } from 'firebase/functions';
import { AppError, type ErrorCode } from '../domain/errors';
import { errorDetailsSchema, type FunctionContract } from '../domain/functionContract';
import { REQUEST_TIMEOUT_MS } from '../domain/limits';
import type { Cloud } from './Cloud';

/** Failures without details come from the SDK, which reports a network failure as `internal`. */
const ERROR_CODE_BY_SDK_CODE: Record<string, ErrorCode> = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'signInRequired',
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
};

function toAppError(functionName: string, error: unknown): AppError {
  const code =
    error instanceof FunctionsError
      ? errorDetailsSchema.safeParse(error.details).data?.code ?? ERROR_CODE_BY_SDK_CODE[error.code]
      : undefined;
  return new AppError(code ?? 'unknown', `Function ${functionName} failed: ${error}`, error);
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
    throw toAppError(contract.name, error);
  }
}
