import { readFileSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { fieldOverrides } from '../../firestore.indexes.json';
import { dependencies } from '../package.json';

const { metafile, outputFiles } = buildSync({
  entryPoints: ['functions/src/index.ts'],
  bundle: true,
  platform: 'node',
  packages: 'external',
  metafile: true,
  write: false,
});

test('functions/package.json lists exactly the packages that the bundle imports', () => {
  const packageNames = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path }) => !path.startsWith('node:'))
    .map(({ path }) => path.match(/^(@[^/]+\/)?[^/]+/)[0]);

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(dependencies)));
});

test('docs/deploying.md lists exactly the parameters and secrets of the functions', () => {
  const definitions = outputFiles[0].text.matchAll(/define(?:String|Secret)\)\("(\w+)"/g);
  const tableRows = readFileSync('docs/deploying.md', 'utf8').matchAll(/^\| `(\w+)` \|/gm);

  expect([...tableRows].map(([, name]) => name).sort()).toEqual(
    [...definitions].map(([, name]) => name).sort(),
  );
});

// The emulator ignores the index file, and production refuses a query on a field without an index.
test('queries of records use only fields that firestore.indexes.json indexes', () => {
  const source = outputFiles[0].text + readFileSync('src/cloud/firestoreStreams.ts', 'utf8');
  const queries = source.match(/["']records["']\)[^;]*/g);
  const clauses = queries.join().matchAll(/(?:where|orderBy)\(["'](\w+)/g);
  const indexedFields = fieldOverrides.filter(({ indexes }) => indexes.length > 0);

  expect(new Set([...clauses].map(([, fieldPath]) => fieldPath))).toEqual(
    new Set(indexedFields.map(({ fieldPath }) => fieldPath)),
  );
});
