/** Runs the steps of both release builds that need neither Xcode nor the Android SDK. */
import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import { dependencies } from '../../package.json';
import { findForbiddenSources, findUnlinkedPackages, PLATFORMS } from './bundleChecks';
import { exitWithMessage } from './prerequisites';

const OUTPUT_DIRECTORY = 'build/bundle';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

async function runCommand(command: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, { maxBuffer: Infinity });
  return stdout;
}

function assertEmpty(items: readonly string[], description: string): void {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

async function checkNativeModules(): Promise<void> {
  const config = JSON.parse(await runCommand('react-native', ['config']));
  assertEmpty(findUnlinkedPackages(Object.keys(dependencies), config), 'Autolinking misses');
  await runCommand('react-native', ['codegen', '--outputPath', `${OUTPUT_DIRECTORY}/codegen`]);
  console.log('Autolinking and codegen pass');
}

async function buildBundle(platform: string): Promise<void> {
  const path = `${OUTPUT_DIRECTORY}/${platform}`;
  const workerCount = Math.ceil(availableParallelism() / PLATFORMS.length);
  await runCommand('react-native', [
    'bundle',
    ...['--platform', platform, '--entry-file', 'index.js', '--dev', 'false'],
    // The native builds do not minify either, because hermesc compiles the result.
    ...['--minify', 'false', '--max-workers', String(workerCount)],
    ...['--bundle-output', `${path}.js`, '--sourcemap-output', `${path}.js.map`],
  ]);
  const { sources } = JSON.parse(readFileSync(`${path}.js.map`, 'utf8'));
  assertEmpty(findForbiddenSources(sources), `The ${platform} release bundle contains`);
  await runCommand(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', `${path}.hbc`, `${path}.js`]);
  const megabytes = (statSync(`${path}.hbc`).size / 1e6).toFixed(1);
  console.log(`${path}.hbc: ${sources.length} modules, ${megabytes} MB`);
}

async function main(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // No child process outlives this script, because it waits for every step.
  const results = await Promise.allSettled([checkNativeModules(), ...PLATFORMS.map(buildBundle)]);
  const failures = results.filter(result => result.status === 'rejected');
  if (failures.length > 0) {
    exitWithMessage(failures.map(({ reason }) => String(reason)).join('\n'));
  }
}

void main();
