import {
  type CallableOptions,
  type CallableRequest,
  type CallableResponse,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { AppError, type ErrorCode } from '../../../src/domain/errors';
import type { FunctionContract } from '../../../src/domain/functionContract';
import { isUserDeleted } from './deletedUsers';

export interface CallContext {
  userId: string;
  /** For a streaming handler: `sendChunk` and the client's abort `signal`. */
  response: CallableResponse | undefined;
}

interface DefinitionOptions extends CallableOptions {
  /** Accepts a caller who is listed in `deleted_users`. */
  allowsDeletedUser?: boolean;
}

/** The app reads `details.code`; the status matters only to logs and monitoring. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unknown: 'internal',
  invalidInput: 'invalid-argument',
  signInRequired: 'unauthenticated',
  accountDeleted: 'permission-denied',
  providerUnavailable: 'unavailable',
  timeout: 'deadline-exceeded',
};

function toHttpsError(functionName: string, error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  // An error's message can quote the request, so only its type and stack frames are logged.
  const stackLines = (error instanceof Error && error.stack?.split('\n')) || [];
  logger.error(`${functionName} failed`, {
    errorName: error instanceof Error ? error.name : typeof error,
    stackFrames: stackLines.filter(line => line.startsWith('    at ')),
  });
  return new HttpsError('internal', `${functionName} failed`, { code: 'unknown' });
}

async function authorizeCaller(
  { auth }: CallableRequest,
  allowsDeletedUser: boolean,
): Promise<string> {
  if (!auth) {
    throw new AppError('signInRequired', 'The request has no ID token');
  }
  // A deleted user's ID token stays valid for up to an hour.
  if (!allowsDeletedUser && (await isUserDeleted(auth.uid))) {
    throw new AppError('accountDeleted', 'The caller is listed in deleted_users');
  }
  return auth.uid;
}

/** Returns a callable function for signed-in users. `handler` refuses with an `AppError`. */
export function defineCallable<Request, Response>(
  contract: FunctionContract<Request, Response>,
  handler: (request: Request, context: CallContext) => Promise<Response>,
  { allowsDeletedUser = false, ...options }: DefinitionOptions = {},
) {
  return onCall(options, async (request, response) => {
    try {
      const userId = await authorizeCaller(request, allowsDeletedUser);
      const parsedRequest = contract.requestSchema.safeParse(request.data);
      if (!parsedRequest.success) {
        const paths = parsedRequest.error.issues.slice(0, 5).map(issue => issue.path.join('.'));
        throw new AppError('invalidInput', `Invalid request fields: ${paths.join(', ')}`);
      }
      return await handler(parsedRequest.data, { userId, response });
    } catch (error) {
      throw toHttpsError(contract.name, error);
    }
  });
}
