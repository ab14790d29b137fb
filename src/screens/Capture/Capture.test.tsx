import { act, fireEvent, screen } from '@testing-library/react-native';
import { addReceiptJob, createResult } from '../../../test/support/pendingJobs';
import { addTransaction } from '../../../test/support/records';
import { findButton, openTab, pressButton, renderApp } from '../../../test/support/renderApp';
import { createTestSession, type TestSession } from '../../../test/support/sessions';
import type { PendingJob } from '../../domain/ai/pendingJob';
import { listUnfinishedJobs } from '../../repositories/pendingJobRepository';
import { findRecord } from '../../repositories/recordTable';
import { transactionTable } from '../../repositories/transactionRepository';

async function openCapture(method: RegExp) {
  const session = await createTestSession();
  await renderApp(session);
  await pressButton('Add');
  await pressButton(method);
  return session;
}

async function openReview(jobState: Partial<PendingJob>) {
  const session = await createTestSession();
  const job = await addReceiptJob(session, jobState);
  await renderApp(session);
  await pressButton(/^To review/);
  return { session, job };
}

async function holdRecordButton({ platform }: TestSession, durationMs: number) {
  fireEvent(await findButton('Hold to record'), 'pressIn');
  await findButton('Release to finish');
  await act(async () => platform.clock.advanceTime(durationMs));
}

function releaseRecordButton() {
  fireEvent(screen.getByRole('button', { name: 'Release to finish' }), 'pressOut');
}

describe('voice entry', () => {
  test('offline, a recording is queued and manual entry is offered', async () => {
    const session = await openCapture(/^Voice/);

    await holdRecordButton(session, 2000);
    releaseRecordButton();

    expect(await screen.findByText('1 recording is waiting.')).toBeOnTheScreen();
    expect(screen.getByText('Will parse when online')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter manually' })).toBeOnTheScreen();
  });

  test('a recording ends by itself after 30 seconds', async () => {
    const session = await openCapture(/^Voice/);

    await holdRecordButton(session, 30_000);

    expect(await screen.findByText('1 recording is waiting.')).toBeOnTheScreen();
  });

  test('a recording ends when the app goes to the background', async () => {
    const session = await openCapture(/^Voice/);
    await holdRecordButton(session, 2000);

    await act(async () => session.platform.appStatus.setValue('background'));

    expect(session.platform.audioRecorder.isRecording()).toBe(false);
  });

  test('a tap queues nothing and explains the gesture', async () => {
    const session = await openCapture(/^Voice/);

    await holdRecordButton(session, 100);
    releaseRecordButton();

    expect(await screen.findByText('Keep holding the button while you speak.')).toBeOnTheScreen();
    expect(await listUnfinishedJobs(session.database)).toEqual([]);
  });

  test('a denied microphone links to Settings', async () => {
    const { platform } = await openCapture(/^Voice/);
    platform.permissions.deniedNames.add('microphone');
    const openSettings = jest.spyOn(platform.device, 'openSettings');

    fireEvent(await findButton('Hold to record'), 'pressIn');
    await pressButton('Open Settings');

    expect(openSettings).toHaveBeenCalled();
  });

  test('a recording that could not be stored is kept for Retry', async () => {
    const session = await openCapture(/^Voice/);
    session.platform.mediaStore.failOperations(new Error('ENOSPC'));
    await holdRecordButton(session, 2000);
    releaseRecordButton();
    await screen.findByText(/Your phone is out of storage/);
    session.platform.mediaStore.failOperations(null);

    await pressButton('Retry');

    expect(await screen.findByText('1 recording is waiting.')).toBeOnTheScreen();
  });
});

test('a scanned photo is cropped to the chosen area and to 1600 px', async () => {
  const session = await openCapture(/^Scan/);
  await pressButton('Camera');
  const corner = await screen.findByRole('slider', { name: 'Top left corner' });

  fireEvent(corner, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await pressButton('Use photo');

  await findButton('Scan another');
  expect(session.platform.photoPicker.crops).toMatchObject([
    { offset: { x: 120, y: 160 }, outputSize: { width: 1200, height: 1600 } },
  ]);
});

describe('to review', () => {
  const result = createResult({ amount: '31.70', currency: 'SGD', merchant: 'Corner Market' });

  test('saving a draft attaches its photo and finishes the job', async () => {
    const { session, job } = await openReview({ status: 'done', result });

    await pressButton('Review');
    await pressButton('Save');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
    expect(await findRecord(session.database, transactionTable, job.id)).toMatchObject({
      amount: '31.70',
      merchant: 'Corner Market',
      source: 'receipt',
      receiptFile: job.payloadPath,
    });
  });

  test('a field loses its AI mark when the user changes it', async () => {
    await openReview({ status: 'done', result });
    await pressButton('Review');
    await findButton('Amount, 31.70, Filled in by AI');

    await pressButton('Delete last digit');

    expect(await findButton('Amount, 31.7')).toBeOnTheScreen();
  });

  test('a result without an amount opens an empty editor with a notice', async () => {
    await openReview({ status: 'done', result: createResult({ merchant: 'Corner Market' }) });

    await pressButton('Review');

    expect(await screen.findByText(/Enter the details yourself/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('');
  });

  test('Retry gives a failed job its attempts back', async () => {
    const { session } = await openReview({ status: 'failed', attempts: 3, errorCode: 'timeout' });

    await pressButton('Retry');

    await screen.findByText('Will parse when online');
    expect(await listUnfinishedJobs(session.database)).toMatchObject([
      { status: 'queued', attempts: 0 },
    ]);
  });

  test('Discard removes the media after confirmation', async () => {
    const { session } = await openReview({ status: 'failed', errorCode: 'aiRefused' });

    await pressButton('Discard');
    await screen.findByText('Discard this entry?');
    await pressButton('Discard');

    await screen.findByText('All caught up');
    expect(session.platform.mediaStore.listPaths()).toEqual([]);
  });

  test('a job over the free allowance leads to the paywall', async () => {
    await openReview({ status: 'failed', errorCode: 'plusRequired' });

    await pressButton('Get Plus');

    expect(await findButton(/Restore/)).toBeOnTheScreen();
  });
});

describe('the photo of a transaction', () => {
  async function openPhoto() {
    const session = await createTestSession();
    const { id } = await addTransaction(session, {
      merchant: 'Corner Market',
      receiptFile: 'elsewhere.jpg',
    });
    await renderApp(session);
    await openTab('Transactions');
    await pressButton(/^Corner Market/);
    await pressButton('Photo');
    return { session, id };
  }

  test('is reported as being on the device that took it', async () => {
    await openPhoto();

    expect(await screen.findByText(/The photo is on another device/)).toBeOnTheScreen();
  });

  test('is detached by Remove photo and Save', async () => {
    const { session, id } = await openPhoto();

    await pressButton('Remove photo');
    await pressButton('Save');

    await findButton(/^Corner Market/);
    expect(await findRecord(session.database, transactionTable, id)).toMatchObject({
      receiptFile: null,
    });
  });

  test('counts as an unsaved change once removed', async () => {
    await openPhoto();

    await pressButton('Remove photo');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
