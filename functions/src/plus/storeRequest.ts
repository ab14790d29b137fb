import type { z } from 'zod';
import { AppError } from '../../../src/domain/errors';

/** A verification makes up to three requests, which must fit in the app's 30 s timeout. */
const STORE_TIMEOUT_MS = 8000;

/** A store's current record of one Plus subscription. */
export interface StoreSubscription {
  /** Is the same for every renewal. */
  id: string;
  /** The token that the app attached at purchase; null for a purchase made outside the app. */
  accountToken: string | null;
  isGranted: boolean;
  expiresAt: number;
  willRenew: boolean;
}

export async function sendStoreRequest(url: string, options: RequestInit): Promise<Response> {
  try {
    return await fetch(url, { ...options, signal: AbortSignal.timeout(STORE_TIMEOUT_MS) });
  } catch (error) {
    throw new AppError('storeUnavailable', 'The store request failed or timed out', error);
  }
}

export function assertSuccessStatus(response: Response): void {
  if (!response.ok) {
    throw new AppError('storeUnavailable', `The store responded with HTTP ${response.status}`);
  }
}

export async function parseStoreResponse<Body>(
  response: Response,
  schema: z.ZodType<Body>,
): Promise<Body> {
  assertSuccessStatus(response);
  try {
    return schema.parse(await response.json());
  } catch (error) {
    throw new AppError('storeUnavailable', 'The store response has an unexpected format', error);
  }
}
