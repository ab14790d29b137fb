/** The client of the local store provider's control endpoint, which no real store has. */
import type { Store } from '../../src/domain/plus';
import { PROVIDERS_URL } from '../settings';

export interface LocalSubscription {
  store: Store;
  state: 'active' | 'cancelled' | 'gracePeriod' | 'onHold' | 'expired' | 'revoked' | 'storeDown';
  productId: string;
  accountToken: string | null;
  expiresAt: number;
  /** App Store only: the production host does not know a sandbox purchase. */
  isSandbox?: boolean;
  /** Google Play only. */
  isAcknowledged?: boolean;
}

function getSubscriptionUrl(token: string): string {
  return `${PROVIDERS_URL}/stores/control/${token}`;
}

/** Creates the subscription of `token` or merges `fields` into it. */
export async function saveLocalSubscription(
  token: string,
  fields: Partial<LocalSubscription>,
): Promise<void> {
  const response = await fetch(getSubscriptionUrl(token), {
    method: 'POST',
    body: JSON.stringify(fields),
  });
  if (!response.ok) {
    throw new Error(`The local store responded with HTTP ${response.status}`);
  }
}

export async function findLocalSubscription(token: string): Promise<LocalSubscription | null> {
  const response = await fetch(getSubscriptionUrl(token));
  return (await response.json()) as LocalSubscription | null;
}
