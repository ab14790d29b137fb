import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import { APPLICATION_ID, PLUS_PRODUCT_ID } from '../../../src/domain/plus';
import { decodeJwsPayload, signJwt } from './jwt';
import { parseStoreResponse, sendStoreRequest, type StoreSubscription } from './storeRequest';

const productionUrl = defineString('APP_STORE_URL');
const sandboxUrl = defineString('APP_STORE_SANDBOX_URL');
const issuerId = defineString('APP_STORE_ISSUER_ID');
const keyId = defineString('APP_STORE_KEY_ID');
export const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;
/** The responses to a malformed and to an unknown transaction id. */
const NOT_FOUND_HTTP_STATUSES = [400, 404];

const jwsPayloadSchema = z.string().transform(decodeJwsPayload);

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: jwsPayloadSchema.pipe(
    z.object({
      productId: z.string(),
      appAccountToken: z.string().optional(),
      expiresDate: z.number(),
    }),
  ),
  signedRenewalInfo: jwsPayloadSchema.pipe(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});

const statusesSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function requestStatuses(baseUrl: string, transactionId: string): Promise<Response> {
  const jwt = signJwt(
    { alg: 'ES256', kid: keyId.value() },
    { iss: issuerId.value(), aud: 'appstoreconnect-v1', bid: APPLICATION_ID },
    appStorePrivateKey.value(),
  );
  return sendStoreRequest(`${baseUrl}/inApps/v1/subscriptions/${transactionId}`, {
    headers: { Authorization: `Bearer ${jwt}` },
  });
}

/** Returns null when `transactionId` is not a Plus subscription. */
export async function findAppStoreSubscription(
  transactionId: string,
): Promise<StoreSubscription | null> {
  let response = await requestStatuses(productionUrl.value(), transactionId);
  // App Review buys in the sandbox, and production responds with 401 until the first release.
  if (response.status === 404 || response.status === 401) {
    response = await requestStatuses(sandboxUrl.value(), transactionId);
  }
  if (NOT_FOUND_HTTP_STATUSES.includes(response.status)) {
    return null;
  }
  const { data } = await parseStoreResponse(response, statusesSchema);
  const transaction = data
    .flatMap(group => group.lastTransactions)
    .find(({ signedTransactionInfo }) => signedTransactionInfo.productId === PLUS_PRODUCT_ID);
  if (!transaction) {
    return null;
  }
  const { status, signedTransactionInfo: details, signedRenewalInfo: renewal } = transaction;
  return {
    id: transaction.originalTransactionId,
    accountToken: details.appAccountToken?.toLowerCase() || null,
    isGranted: status === STATUS_ACTIVE || status === STATUS_GRACE_PERIOD,
    expiresAt: Math.max(details.expiresDate, renewal.gracePeriodExpiresDate ?? 0),
    willRenew: renewal.autoRenewStatus === 1,
  };
}
