import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import { startProviderServer } from '../providers/server';
import { HOST, PORTS, PROJECT_ID } from '../settings';
import { writeFunctionsEnvironment } from './functionsEnvironment';
import { checkEmulatorPrerequisites, checkPortsAreFree, exitWithMessage } from './prerequisites';

const LOG_PATH = 'build/emulators.log';

const CLI_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

interface Backend {
  stop(): Promise<void>;
}

function spawnEmulators(dataDirectory: string | undefined): ChildProcess {
  const persistenceArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const emulators = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      ...persistenceArguments,
    ],
    // Detached, so Ctrl-C reaches it once, through `stop`. A second SIGINT would skip the export.
    {
      env: { ...process.env, ...CLI_ENVIRONMENT },
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    },
  );
  const log = createWriteStream(LOG_PATH);
  emulators.stdout.pipe(log, { end: false });
  emulators.stderr.pipe(log, { end: false });
  return emulators;
}

function waitUntilReady(emulators: ChildProcess): Promise<void> {
  return new Promise(resolve => {
    const reportExit = () =>
      exitWithMessage(`The Firebase emulators did not start: see ${LOG_PATH}`);
    emulators.once('exit', reportExit);
    emulators.stdout?.on('data', output => {
      if (String(output).includes('All emulators ready')) {
        emulators.off('exit', reportExit);
        resolve();
      }
    });
  });
}

/** The emulator refuses a login that its imported data already has, which is the same result. */
async function createTestLogins(): Promise<void> {
  const url = `http://${HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`;
  for (const { userId, email } of Object.values(TEST_LOGINS)) {
    await fetch(url, {
      method: 'POST',
      headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
      body: JSON.stringify({ localId: userId, email, password: TEST_PASSWORD }),
    });
  }
}

/**
 * Starts the emulators and the provider server, and stops them on SIGINT or SIGTERM.
 * With `dataDirectory`, the emulators keep their data between runs.
 */
export async function startBackend(dataDirectory?: string): Promise<Backend> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(Object.values(PORTS));
  mkdirSync(dataDirectory ?? 'build', { recursive: true });
  writeFunctionsEnvironment();
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], {
    stdio: 'inherit',
  });

  const providerServer = await startProviderServer();
  const emulators = spawnEmulators(dataDirectory);
  const exited = once(emulators, 'exit');

  async function stop(): Promise<void> {
    providerServer.close().closeAllConnections();
    if (!emulators.killed) {
      emulators.kill('SIGINT');
    }
    await exited;
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stop().then(() => process.exit(130)));
  }
  await waitUntilReady(emulators);
  await createTestLogins();
  return { stop };
}
