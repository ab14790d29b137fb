import { generateKeyPairSync, verify } from 'node:crypto';
import { decodeJwsPayload, signJwt } from './jwt';

const KEY_PAIRS = {
  ES256: generateKeyPairSync('ec', { namedCurve: 'P-256' }),
  RS256: generateKeyPairSync('rsa', { modulusLength: 2048 }),
};

function createJwt(alg: keyof typeof KEY_PAIRS): string {
  const privateKey = KEY_PAIRS[alg].privateKey.export({ type: 'pkcs8', format: 'pem' });
  return signJwt({ alg }, { iss: 'issuer' }, privateKey.toString());
}

test.each(['ES256', 'RS256'] as const)('the public key verifies an %s token', alg => {
  const [header, payload, signature] = createJwt(alg).split('.');

  const isValid = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    { key: KEY_PAIRS[alg].publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );

  expect(isValid).toBe(true);
});

test('a token expires five minutes after it is issued', () => {
  const { iat, exp } = decodeJwsPayload(createJwt('ES256')) as { iat: number; exp: number };

  expect(exp - iat).toBe(300);
});
