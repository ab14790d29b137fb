/** Usage: runWithBackend.ts COMMAND [ARGUMENT...]. Runs the command against empty emulators. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startBackend } from './backend';
import { exitWithMessage } from './prerequisites';

async function main(): Promise<void> {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    exitWithMessage('Usage: runWithBackend.ts COMMAND [ARGUMENT...]');
  }
  const backend = await startBackend();
  try {
    const [exitCode] = await once(spawn(command, commandArguments, { stdio: 'inherit' }), 'exit');
    process.exitCode = exitCode ?? 1;
  } finally {
    await backend.stop();
  }
}

void main();
