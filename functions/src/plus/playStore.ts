import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import { APPLICATION_ID, PLUS_PRODUCT_ID } from '../../../src/domain/plus';
import { signJwt } from './jwt';
import {
  assertSuccessStatus,
  parseStoreResponse,
  sendStoreRequest,
  type StoreSubscription,
} from './storeRequest';

const apiUrl = defineString('PLAY_URL');
const tokenUrl = defineString('PLAY_TOKEN_URL');
const clientEmail = defineString('PLAY_CLIENT_EMAIL');
export const playPrivateKey = defineSecret('PLAY_PRIVATE_KEY');

/** A cancelled subscription lasts until its expiry time. */
const GRANTED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
/** The responses to a malformed token, an unknown token and one that expired over 60 days ago. */
const NOT_FOUND_HTTP_STATUSES = [400, 404, 410];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});

async function requestAccessToken(): Promise<string> {
  const assertion = signJwt(
    { alg: 'RS256' },
    {
      iss: clientEmail.value(),
      aud: tokenUrl.value(),
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    },
    playPrivateKey.value(),
  );
  const response = await sendStoreRequest(tokenUrl.value(), {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return (await parseStoreResponse(response, z.object({ access_token: z.string() }))).access_token;
}

/**
 * Returns null when `purchaseToken` is not a Plus subscription. Acknowledges a new purchase, which
 * Google otherwise refunds after three days.
 */
export async function findPlayStoreSubscription(
  purchaseToken: string,
): Promise<StoreSubscription | null> {
  const purchasesUrl = `${apiUrl.value()}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
  const headers = { Authorization: `Bearer ${await requestAccessToken()}` };
  const response = await sendStoreRequest(
    `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`,
    { headers },
  );
  if (NOT_FOUND_HTTP_STATUSES.includes(response.status)) {
    return null;
  }
  const purchase = await parseStoreResponse(response, purchaseSchema);
  const lineItem = purchase.lineItems.find(({ productId }) => productId === PLUS_PRODUCT_ID);
  // A purchase has no expiry time until it is paid.
  if (!lineItem?.expiryTime) {
    return null;
  }
  const isGranted = GRANTED_STATES.includes(purchase.subscriptionState);
  if (isGranted && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING') {
    const url = `${purchasesUrl}/subscriptions/${PLUS_PRODUCT_ID}/tokens/${purchaseToken}:acknowledge`;
    assertSuccessStatus(await sendStoreRequest(url, { method: 'POST', headers }));
  }
  return {
    id: purchaseToken,
    accountToken: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    isGranted,
    expiresAt: Date.parse(lineItem.expiryTime),
    willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
  };
}
