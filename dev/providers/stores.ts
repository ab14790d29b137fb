/** The App Store Server API and the Google Play Developer API, over subscriptions in memory. */
import type { IncomingMessage } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { APPLICATION_ID, type Store } from '../../src/domain/plus';
import type { LocalSubscription } from '../billing/localStore';
import { type ProviderCall, sendJson } from './http';

const PLAY_ACCESS_TOKEN = 'local-play-access-token';
const PLAY_PATH = `/play/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

const STATUS_BY_STATE = {
  active: { appStore: 1, playStore: 'SUBSCRIPTION_STATE_ACTIVE' },
  cancelled: { appStore: 1, playStore: 'SUBSCRIPTION_STATE_CANCELED' },
  expired: { appStore: 2, playStore: 'SUBSCRIPTION_STATE_EXPIRED' },
  onHold: { appStore: 3, playStore: 'SUBSCRIPTION_STATE_ON_HOLD' },
  gracePeriod: { appStore: 4, playStore: 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD' },
  revoked: { appStore: 5, playStore: 'SUBSCRIPTION_STATE_EXPIRED' },
};

const subscriptionByToken = new Map<string, LocalSubscription>();

function findSubscription(store: Store, token: string): LocalSubscription | undefined {
  const subscription = subscriptionByToken.get(token);
  return subscription?.store === store ? subscription : undefined;
}

/** The signature is not checked. */
function decodeClaims(jwt: string): Record<string, unknown> {
  return JSON.parse(Buffer.from(jwt.split('.')[1] ?? '', 'base64url').toString() || '{}');
}

function encodeJws(payload: object): string {
  const parts = [JSON.stringify({ alg: 'ES256' }), JSON.stringify(payload), 'unsigned'];
  return parts.map(part => Buffer.from(part).toString('base64url')).join('.');
}

function getBearerToken(request: IncomingMessage): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

async function handleControl({ request, response }: ProviderCall, token: string) {
  if (request.method === 'POST') {
    const fields = (await json(request)) as LocalSubscription;
    subscriptionByToken.set(token, { ...subscriptionByToken.get(token), ...fields });
  }
  response.setHeader('Access-Control-Allow-Origin', '*');
  sendJson(response, 200, subscriptionByToken.get(token) ?? null);
}

function sendAppStoreStatuses({ path, request, response }: ProviderCall, token: string) {
  const claims = decodeClaims(getBearerToken(request));
  if (claims.aud !== 'appstoreconnect-v1' || claims.bid !== APPLICATION_ID) {
    return sendJson(response, 401, {});
  }
  const isSandbox = path.startsWith('/app-store-sandbox/');
  const subscription = findSubscription('appStore', token);
  if (!subscription || Boolean(subscription.isSandbox) !== isSandbox) {
    return sendJson(response, 404, {
      errorCode: 4040010,
      errorMessage: 'Transaction id not found.',
    });
  }
  const { state, productId, accountToken, expiresAt } = subscription;
  if (state === 'storeDown') {
    return sendJson(response, 500, { errorCode: 5000001, errorMessage: 'Please try again.' });
  }
  const isInGracePeriod = state === 'gracePeriod';
  const lastTransaction = {
    originalTransactionId: token,
    status: STATUS_BY_STATE[state].appStore,
    signedTransactionInfo: encodeJws({
      bundleId: APPLICATION_ID,
      productId,
      appAccountToken: accountToken ?? undefined,
      expiresDate: isInGracePeriod ? Date.now() - 1000 : expiresAt,
    }),
    signedRenewalInfo: encodeJws({
      autoRenewStatus: state === 'active' || isInGracePeriod ? 1 : 0,
      gracePeriodExpiresDate: isInGracePeriod ? expiresAt : undefined,
    }),
  };
  sendJson(response, 200, {
    environment: isSandbox ? 'Sandbox' : 'Production',
    bundleId: APPLICATION_ID,
    data: [{ lastTransactions: [lastTransaction] }],
  });
}

async function sendPlayAccessToken({ request, response }: ProviderCall) {
  const assertion = new URLSearchParams(await text(request)).get('assertion') ?? '';
  return decodeClaims(assertion).scope === 'https://www.googleapis.com/auth/androidpublisher'
    ? sendJson(response, 200, { access_token: PLAY_ACCESS_TOKEN, expires_in: 3599 })
    : sendJson(response, 400, { error: 'invalid_scope' });
}

function handlePlayPurchase({ request, response }: ProviderCall, resourceName: string) {
  if (getBearerToken(request) !== PLAY_ACCESS_TOKEN) {
    return sendJson(response, 401, { error: { code: 401, status: 'UNAUTHENTICATED' } });
  }
  const [token = '', method] = resourceName.split(':');
  const subscription = findSubscription('playStore', token);
  if (!subscription) {
    return sendJson(response, 400, { error: { code: 400, message: 'Invalid Value' } });
  }
  const { state, productId, accountToken, expiresAt, isAcknowledged } = subscription;
  if (state === 'storeDown') {
    return sendJson(response, 503, { error: { code: 503, status: 'UNAVAILABLE' } });
  }
  if (method === 'acknowledge' && request.method === 'POST') {
    subscription.isAcknowledged = true;
    return sendJson(response, 200, {});
  }
  sendJson(response, 200, {
    subscriptionState: STATUS_BY_STATE[state].playStore,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: accountToken
      ? { obfuscatedExternalAccountId: accountToken }
      : undefined,
    lineItems: [
      {
        productId,
        expiryTime: new Date(expiresAt).toISOString(),
        autoRenewingPlan: state === 'active' ? { autoRenewEnabled: true } : {},
      },
    ],
  });
}

export function handleStoresRequest(call: ProviderCall): void | Promise<void> {
  const { path, response } = call;
  const lastSegment = path.slice(path.lastIndexOf('/') + 1);
  if (path.startsWith('/control/')) {
    return handleControl(call, lastSegment);
  }
  if (/^\/app-store(-sandbox)?\/inApps\/v1\/subscriptions\//.test(path)) {
    return sendAppStoreStatuses(call, lastSegment);
  }
  if (path === '/play/token') {
    return sendPlayAccessToken(call);
  }
  if (path.startsWith(PLAY_PATH)) {
    return handlePlayPurchase(call, lastSegment);
  }
  sendJson(response, 404, { message: `No store endpoint at ${path}` });
}
