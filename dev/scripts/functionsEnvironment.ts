import { generateKeyPairSync, type KeyPairKeyObjectResult } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { PROVIDERS_URL } from '../settings';

const PARAMETERS: Record<string, string> = {
  RATES_URL: `${PROVIDERS_URL}/rates`,
  QUOTES_URL: `${PROVIDERS_URL}/quotes`,
  AI_URL: `${PROVIDERS_URL}/ai`,
  AI_CHAT_MODEL: 'local-chat',
  AI_TRANSCRIPTION_MODEL: 'local-transcription',
  APP_STORE_URL: `${PROVIDERS_URL}/stores/app-store`,
  APP_STORE_SANDBOX_URL: `${PROVIDERS_URL}/stores/app-store-sandbox`,
  APP_STORE_ISSUER_ID: 'local-issuer',
  APP_STORE_KEY_ID: 'local-key',
  PLAY_URL: `${PROVIDERS_URL}/stores/play`,
  PLAY_TOKEN_URL: `${PROVIDERS_URL}/stores/play/token`,
  PLAY_CLIENT_EMAIL: 'billing@example.com',
};

function exportPrivateKey({ privateKey }: KeyPairKeyObjectResult): string {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** Each secret needs a non-empty value, or the Firebase CLI asks Secret Manager for it. */
const SECRETS: Record<string, string> = {
  QUOTES_API_KEY: 'local-quotes-key',
  AI_API_KEY: 'local-ai-key',
  APP_STORE_PRIVATE_KEY: exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' })),
  PLAY_PRIVATE_KEY: exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 })),
};

function writeDotenvFile(path: string, valueByName: Record<string, string>): void {
  const lines = Object.entries(valueByName).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  writeFileSync(path, lines.join(''));
}

/** Points the emulated functions at the local provider server. Both files are ignored by git. */
export function writeFunctionsEnvironment(): void {
  writeDotenvFile('functions/.env.local', PARAMETERS);
  writeDotenvFile('functions/.secret.local', SECRETS);
}
