import { resolve } from 'node:path';
import { findForbiddenSources, findUnlinkedPackages } from './bundleChecks';

test('sources under dev/ and test/ are forbidden in a release bundle', () => {
  const paths = [
    'src/App.tsx',
    'dev/logins.ts',
    'test/fakes/fakeClock.ts',
    'node_modules/a/dev/b.js',
  ];

  expect(findForbiddenSources(paths.map(path => resolve(path)))).toEqual([
    'dev/logins.ts',
    'test/fakes/fakeClock.ts',
  ]);
});

test('a native package that is linked on only one platform is reported', () => {
  const config = {
    dependencies: { 'react-native-svg': { platforms: { ios: {}, android: null } } },
  };

  expect(findUnlinkedPackages(['react-native-svg', 'zod'], config)).toEqual(['react-native-svg']);
});
