import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { HOST } from '../settings';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findExecutable(name: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return directories.map(directory => join(directory, name)).find(existsSync);
}

export function checkEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    exitWithMessage('The Firebase CLI is not on PATH: npm install --global firebase-tools@14');
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    exitWithMessage('Java is not on PATH: install a JDK, version 17 or later.');
  }
}

/** Returns Playwright's launch options for the installed Chromium. */
export function getChromiumOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    findExecutable('chromium') ??
    exitWithMessage('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  const disabledFeatures = ['background-networking', 'component-update', 'sync', 'quic'];
  return { executablePath, args: disabledFeatures.map(feature => `--disable-${feature}`) };
}

export async function checkPortsAreFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() =>
      exitWithMessage(`Port ${port} is in use: stop the other "npm run dev" or test run first.`),
    );
    await once(server.close(), 'close');
  }
}
