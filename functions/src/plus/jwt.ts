import { sign } from 'node:crypto';

const TOKEN_LIFETIME_SECONDS = 300;

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Returns a short-lived JSON Web Token. `privateKey` is PEM text of the type that `alg` needs. */
export function signJwt(
  header: { alg: 'ES256' | 'RS256'; kid?: string },
  claims: object,
  privateKey: string,
): string {
  const iat = Math.floor(Date.now() / 1000);
  const payload = { ...claims, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  const message = `${encodeSegment({ ...header, typ: 'JWT' })}.${encodeSegment(payload)}`;
  const signature = sign('sha256', Buffer.from(message), {
    key: privateKey,
    dsaEncoding: 'ieee-p1363',
  });
  return `${message}.${signature.toString('base64url')}`;
}

/** Does not check the signature, so `jws` must come straight from its issuer over TLS. */
export function decodeJwsPayload(jws: string): unknown {
  return JSON.parse(Buffer.from(jws.split('.')[1] ?? '', 'base64url').toString());
}
