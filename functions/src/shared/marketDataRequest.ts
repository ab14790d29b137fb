import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

/** Shorter than the app's timeout, so that a cached value can still be returned in time. */
const PROVIDER_TIMEOUT_MS = 10_000;

/**
 * Returns the JSON body of a GET request, whatever its HTTP status. Rejects with
 * `providerUnavailable` on a network failure, a timeout or a body that does not match `schema`.
 */
export async function requestMarketData<Body>(
  url: string,
  query: Record<string, string>,
  schema: z.ZodType<Body>,
  headers: Record<string, string> = {},
): Promise<Body> {
  let httpStatus: number | undefined;
  try {
    const response = await fetch(`${url}?${new URLSearchParams(query)}`, {
      headers,
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    httpStatus = response.status;
    return schema.parse(await response.json());
  } catch (error) {
    logger.warn('Market data request failed', { url, httpStatus });
    throw new AppError('providerUnavailable', 'The market data request failed', error);
  }
}
