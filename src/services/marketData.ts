import { callFunction } from '../cloud/callFunction';
import { type ErrorCode, getErrorCode } from '../domain/errors';
import type { FunctionContract } from '../domain/functionContract';
import type { Session } from './session';

/** Failures that indicate a defect, not the state of the network or of a provider. */
const REPORTED_ERROR_CODES: ErrorCode[] = ['unknown', 'invalidInput'];

/** Returns null when the call fails; the cached data stays in use until the next refresh. */
export async function fetchMarketData<Request, Response>(
  { cloud, platform }: Session,
  contract: FunctionContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response | null> {
  try {
    return await callFunction(cloud, contract, request);
  } catch (error) {
    if (REPORTED_ERROR_CODES.includes(getErrorCode(error))) {
      platform.crashReporter.reportError(error);
    }
    return null;
  }
}
