import { screen, waitFor } from '@testing-library/react-native';
import { parseCsvRecords } from '../../../test/support/csv';
import { addTransaction } from '../../../test/support/records';
import { openFromMore, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession } from '../../../test/support/sessions';

test('acceptance check 10: exporting one month shares the rows of that month only', async () => {
  const session = await createTestSession({ today: '2024-07-10' });
  for (const date of ['2024-05-31', '2024-06-01', '2024-06-30', '2024-07-01']) {
    await addTransaction(session, { date });
  }
  await renderApp(session);

  await openFromMore('Export');
  await pressButton('Month, July');
  await pressButton('June 2024');
  await screen.findByText('2 rows');
  await pressButton('Export 2 files');

  const { sharedFiles } = session.platform.fileSharer;
  await waitFor(() => expect(sharedFiles).toHaveLength(2));
  expect(parseCsvRecords(sharedFiles[0]?.text ?? '')).toMatchObject([
    { date: '2024-06-01' },
    { date: '2024-06-30' },
  ]);
});

test('a failure of the share sheet is shown', async () => {
  const session = await createTestSession();
  jest.spyOn(session.platform.fileSharer, 'shareCsvFiles').mockRejectedValue(new Error('ENOSPC'));
  await renderApp(session);

  await openFromMore('Export');
  await pressButton('Export 1 file');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
