import { addReceiptJob } from '../../test/support/pendingJobs';
import { addTransaction } from '../../test/support/records';
import { createTestSession, restartSession, type TestSession } from '../../test/support/sessions';
import type { PendingJob } from '../domain/ai/pendingJob';
import { DAY_MS } from '../domain/dates';
import { listUnfinishedJobs, updateJob } from '../repositories/pendingJobRepository';
import { findMediaBase64, findOwnKey, storeOwnKey } from './aiData';
import { wipeLocalData } from './localWipe';
import { discardJob, enqueueRecording, removeUnusedMedia } from './pendingJobs';
import { deleteTransaction, saveTransaction } from './transactions';

const AUDIO = Uint8Array.of(1, 2, 3);

function saveDraft(session: TestSession, { id, kind, payloadPath }: PendingJob) {
  const fields = { id, receiptFile: kind === 'receipt' ? payloadPath : null };
  return addTransaction(session, fields);
}

function openOtherUser({ platform }: TestSession) {
  return createTestSession({
    platform,
    user: { userId: 'other-user', email: 'other@example.com' },
  });
}

test('a job and its media survive a restart', async () => {
  const session = await createTestSession();
  const job = await enqueueRecording(session, AUDIO);

  const restartedSession = await restartSession(session);

  expect(await listUnfinishedJobs(restartedSession.database)).toEqual([job]);
  expect(await findMediaBase64(restartedSession, job.payloadPath)).toBe('AQID');
});

test('a recording over 2 MB is refused', async () => {
  const session = await createTestSession();

  await expect(
    enqueueRecording(session, new Uint8Array(2 * 1024 * 1024 + 1)),
  ).rejects.toMatchObject({ code: 'mediaTooLarge' });
});

test('no job is queued when its media cannot be stored', async () => {
  const session = await createTestSession();
  session.platform.mediaStore.failOperations(new Error('ENOSPC'));

  await expect(enqueueRecording(session, AUDIO)).rejects.toMatchObject({ code: 'storageFull' });
  expect(await listUnfinishedJobs(session.database)).toEqual([]);
});

test('saving the transaction finishes its job', async () => {
  const session = await createTestSession();

  await saveDraft(session, await addReceiptJob(session));

  expect(await listUnfinishedJobs(session.database)).toEqual([]);
});

test('a result that arrives after a discard does not restore the job', async () => {
  const session = await createTestSession();
  const job = await addReceiptJob(session);
  await discardJob(session, job);

  await session.database.transact(writer => updateJob(writer, { ...job, status: 'done' }));

  expect(await listUnfinishedJobs(session.database)).toEqual([]);
});

test('cleanup removes a saved recording and keeps unsaved media and attached photos', async () => {
  const session = await createTestSession();
  const unsavedJob = await enqueueRecording(session, AUDIO);
  const receiptJob = await addReceiptJob(session);
  await saveDraft(session, receiptJob);
  await saveDraft(session, await enqueueRecording(session, AUDIO));

  await removeUnusedMedia(session);

  expect(session.platform.mediaStore.listPaths()).toEqual([
    `test-user/${unsavedJob.payloadPath}`,
    `test-user/${receiptJob.payloadPath}`,
  ]);
});

test('cleanup removes a photo that was taken off its transaction', async () => {
  const session = await createTestSession();
  const transaction = await saveDraft(session, await addReceiptJob(session));
  await saveTransaction(session, { ...transaction, receiptFile: null });

  await removeUnusedMedia(session);

  expect(session.platform.mediaStore.listPaths()).toEqual([]);
});

test.each([
  [29, 1],
  [31, 0],
])(
  '%i days after its transaction was deleted, %i photo remains',
  async (dayCount, expectedCount) => {
    const session = await createTestSession();
    const job = await addReceiptJob(session);
    await saveDraft(session, job);
    await deleteTransaction(session, job.id);
    session.platform.clock.advanceTime(dayCount * DAY_MS);

    await removeUnusedMedia(session);

    expect(session.platform.mediaStore.listPaths()).toHaveLength(expectedCount);
  },
);

test('another user of the phone finds neither the media nor the own key', async () => {
  const session = await createTestSession();
  const job = await addReceiptJob(session);
  await storeOwnKey(session, 'sk-first-user');

  const otherSession = await openOtherUser(session);

  expect(await findMediaBase64(otherSession, job.payloadPath)).toBeNull();
  expect(await findOwnKey(otherSession)).toBeNull();
});

test('a receiptFile with a directory is not read', async () => {
  const session = await createTestSession();
  await session.platform.mediaStore.put('test-user/../other-user/photo.jpg', AUDIO);

  expect(await findMediaBase64(session, '../other-user/photo.jpg')).toBeNull();
});

test('the local wipe removes the media and own key of only that user', async () => {
  const session = await createTestSession();
  await addReceiptJob(session);
  await storeOwnKey(session, 'sk-first-user');
  const otherJob = await addReceiptJob(await openOtherUser(session));

  await wipeLocalData(session);

  expect(session.platform.mediaStore.listPaths()).toEqual([`other-user/${otherJob.payloadPath}`]);
  expect(await findOwnKey(session)).toBeNull();
});
