import { createResult } from '../../../test/support/pendingJobs';
import { applyFailure, createCapturedDraft, type PendingJob } from './pendingJob';

const JOB: PendingJob = {
  id: 'job-id',
  kind: 'receipt',
  payloadPath: 'job-id.jpg',
  status: 'running',
  attempts: 0,
  capturedAt: 0,
  captureDate: '2024-07-10',
  errorCode: null,
  result: null,
};

test.each([
  [0, 'queued'],
  [1, 'queued'],
  [2, 'failed'],
])('a timeout after %i failed attempts leaves the job %s', (attempts, expectedStatus) => {
  expect(applyFailure({ ...JOB, attempts }, 'timeout')).toMatchObject({
    status: expectedStatus,
    attempts: attempts + 1,
  });
});

test('being offline uses no attempt', () => {
  expect(applyFailure({ ...JOB, attempts: 2 }, 'offline')).toMatchObject({
    status: 'queued',
    attempts: 2,
  });
});

test('a failure that a retry cannot fix fails the job at once', () => {
  expect(applyFailure(JOB, 'aiKeyRejected').status).toBe('failed');
});

test('only the fields that were read are marked as AI fields', () => {
  const result = createResult({ amount: '7.45', currency: 'EUR' });

  expect(createCapturedDraft({ ...JOB, result }).capture.aiFieldNames).toEqual([
    'amount',
    'currency',
  ]);
});

test('a draft without a read date has the capture date', () => {
  const result = createResult({ amount: '7.45' });

  expect(createCapturedDraft({ ...JOB, result }).draft.date).toBe('2024-07-10');
});

test('a result without an amount gives an empty draft that keeps the photo', () => {
  const { draft, capture } = createCapturedDraft({
    ...JOB,
    result: createResult({ merchant: 'Corner Market' }),
  });

  expect(draft).toEqual({ source: 'receipt', date: '2024-07-10', receiptFile: 'job-id.jpg' });
  expect(capture.isAmountMissing).toBe(true);
});
