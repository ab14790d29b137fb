import { writeFileSync } from 'node:fs';
import { PROVIDERS_URL } from '../settings';

const PARAMETERS: Record<string, string> = {
  RATES_URL: `${PROVIDERS_URL}/rates`,
  QUOTES_URL: `${PROVIDERS_URL}/quotes`,
  AI_URL: `${PROVIDERS_URL}/ai`,
};

/** Each secret needs a non-empty value, or the Firebase CLI asks Secret Manager for it. */
const SECRETS: Record<string, string> = {
  QUOTES_API_KEY: 'local-quotes-key',
  AI_API_KEY: 'local-ai-key',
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
