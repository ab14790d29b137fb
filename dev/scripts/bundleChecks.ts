import { readdirSync } from 'node:fs';
import { relative } from 'node:path';

export const PLATFORMS = ['ios', 'android'] as const;

/** The part of the output of `react-native config` that describes autolinking. */
interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

/** `sourcePaths` are the absolute paths in a bundle's source map. */
export function findForbiddenSources(sourcePaths: readonly string[]): string[] {
  return sourcePaths
    .map(path => relative(process.cwd(), path))
    .filter(path => /^(dev|test|bench)\/|^src\/.*\.test\.tsx?$/.test(path));
}

/** Returns the libraries with a podspec that `config` does not link on both platforms. */
export function findUnlinkedPackages(
  packageNames: readonly string[],
  config: AutolinkingConfig,
): string[] {
  return packageNames
    .filter(name => name !== 'react-native')
    .filter(name => readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')))
    .filter(name => PLATFORMS.some(platform => !config.dependencies[name]?.platforms[platform]));
}
