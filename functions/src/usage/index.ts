import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { toUtcDate } from '../../../src/domain/dates';
import { usageReportSchema } from '../../../src/domain/usageEvents';

/** Firestore sustains about one write a second per document, so a day's counters are sharded. */
const SHARD_COUNT = 10;

async function addDailyCounts(counts: Partial<Record<string, number>>): Promise<void> {
  const date = toUtcDate(Date.now());
  const shardIndex = Math.floor(Math.random() * SHARD_COUNT);
  const increments = Object.entries(counts).map(([eventName, count = 0]) => [
    eventName,
    FieldValue.increment(count),
  ]);
  await getFirestore()
    .doc(`usage_counters/${date}-${shardIndex}`)
    .set({ date, ...Object.fromEntries(increments) }, { merge: true });
}

/** Takes no token and stores nothing but daily counters. `maxInstances` bounds its cost. */
export const usageStats = onRequest({ cors: true, maxInstances: 2 }, async (request, response) => {
  const report = usageReportSchema.safeParse(request.body);
  if (request.method !== 'POST' || !report.success) {
    response.status(400).send('Expected a POST of { counts } with known event names');
    return;
  }
  await addDailyCounts(report.data.counts);
  response.status(204).end();
});
