import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { pickFile } from '../browser/files';
import {
  getControls,
  getText,
  openFromMore,
  pressButton,
  selectOption,
  setOnline,
  startAsNewUser,
} from '../browser/phone';

test('offline, a statement is imported, exported and recognized as already there', async ({
  page,
}) => {
  await startAsNewUser(page);
  await setOnline(page, false);

  await openFromMore(page, 'Import');
  await pickFile(
    page,
    'Choose a file',
    readFileSync('test/fixtures/statements/signed-amounts.csv'),
  );
  await pressButton(page, 'Import 5 transactions');
  await pressButton(page, 'Done');

  await openFromMore(page, 'Export');
  await selectOption(page, 'All time');
  await pressButton(page, 'Export 2 files');
  const download = page.waitForEvent('download');
  await getControls(page).getByRole('link', { name: 'crossrate-transactions-all.csv' }).click();
  const exportedBytes = readFileSync(await (await download).path());

  await openFromMore(page, 'Import');
  await pickFile(page, 'Choose a file', exportedBytes);
  await expect(getText(page, '5 rows are already in Crossrate')).toBeVisible();
});
