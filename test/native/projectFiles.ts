import { readFileSync } from 'node:fs';
import { codegenConfig } from '../../package.json';

export const TURBO_MODULE_NAMES = Object.keys(codegenConfig.ios.modules);

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the first capture group of each match. */
export function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function listSpecMethods(moduleName: string): string[] {
  const spec = readText(`${codegenConfig.jsSrcsDir}/${moduleName}.ts`);
  return findMatches(spec, /^ {2}(\w+)\(/gm);
}
