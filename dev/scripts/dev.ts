import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { PREVIEW_URL } from '../settings';
import { startBackend } from './backend';

const EMULATOR_DATA_DIRECTORY = 'build/emulator-data';

async function main(): Promise<void> {
  console.log('Starting the Firebase emulators and the provider server…');
  await startBackend(EMULATOR_DATA_DIRECTORY);
  const { createServer } = await import('vite');
  await (await createServer({ logLevel: 'warn' })).listen();

  console.log(`\nCrossrate is running at ${PREVIEW_URL}\n`);
  console.log(`Test logins (password: ${TEST_PASSWORD})`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)}${description}`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

void main();
