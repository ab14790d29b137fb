import { doc, getFirestore, setDoc, setLogLevel } from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import {
  formatFixtureLabel,
  REJECTED_KEY,
  type FixtureName,
} from '../../dev/providers/ai/fixtures';
import { callFunction } from '../../src/cloud/callFunction';
import { advisorContract, type AdvisorRequest } from '../../src/domain/ai/advisor';
import { parseReceiptContract, type ParseRequest } from '../../src/domain/ai/parsing';
import { getErrorCode } from '../../src/domain/errors';
import { deleteCloudAccount } from '../../src/services/accountDeletion';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';
import { grantPlus } from '../support/plus';
import { setQuotaCount } from '../support/quotas';
import { listQuotaCounters } from '../support/serverFirestore';
import { createTestSession, type TestSession } from '../support/sessions';

const OWN_KEY = 'sk-local-own-key';
const QUESTION: AdvisorRequest = {
  summary: { currency: 'SGD', today: '2024-07-10', months: [] },
  history: [],
  question: 'How am I doing?',
  ownKey: null,
};

// The SDK logs each refused write, which one test provokes.
setLogLevel('error');

afterAll(deleteFirebaseApps);

function parseReceipt(
  { cloud }: TestSession,
  name: FixtureName,
  changes: Partial<ParseRequest> = {},
) {
  return callFunction(cloud, parseReceiptContract, {
    mediaBase64: btoa(formatFixtureLabel(name)),
    captureDate: '2024-07-10',
    baseCurrency: 'SGD',
    categories: [],
    ownKey: null,
    ...changes,
  });
}

function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(() => 'accepted', getErrorCode);
}

async function createSessionWithUsage(quotaName: 'aiCalls' | 'freeAiEntries', count: number) {
  const session = await createOnlineSession();
  await setQuotaCount(session, quotaName, count);
  return session;
}

describe('limits', () => {
  test('a signed-out caller is refused', async () => {
    expect(await getOutcome(parseReceipt(await createTestSession(), 'faded'))).toBe(
      'signInRequired',
    );
  });

  test('an image over 4 MB is refused', async () => {
    const mediaBase64 = Buffer.alloc(4 * 1024 * 1024 + 3).toString('base64');

    expect(
      await getOutcome(parseReceipt(await createOnlineSession(), 'faded', { mediaBase64 })),
    ).toBe('invalidInput');
  });

  test('concurrent calls cannot exceed the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 19);

    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(parseReceipt(session, 'faded'))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'plusRequired', 'plusRequired']);
  });

  test('concurrent calls cannot exceed the daily limit, with an own key either', async () => {
    const session = await createSessionWithUsage('aiCalls', 199);

    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(parseReceipt(session, 'faded', { ownKey: OWN_KEY }))),
    );

    expect(outcomes.sort()).toEqual(['accepted', 'aiDailyLimit', 'aiDailyLimit']);
  });

  test('a failed call does not use a free entry', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 19);
    expect(await getOutcome(parseReceipt(session, 'error'))).toBe('providerUnavailable');

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('the counts of an earlier month do not apply', async () => {
    const session = await createOnlineSession();
    await setQuotaCount(session, 'aiCalls', 200, Date.now() - 1);
    await setQuotaCount(session, 'freeAiEntries', 20, Date.now() - 1);

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('the free allowance ends with the UTC month, and the daily limit with the UTC day', async () => {
    const session = await createOnlineSession();

    await parseReceipt(session, 'faded');

    const resetTimes = (await listQuotaCounters(session)).map(counter => [
      counter.id,
      new Date(counter.get('resets_at')).toISOString(),
    ]);
    expect(Object.fromEntries(resetTimes)).toEqual({
      aiCalls: expect.stringMatching(/T00:00:00.000Z$/),
      freeAiEntries: expect.stringMatching(/-01T00:00:00.000Z$/),
    });
  });

  test('an own key lifts the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 20);

    expect(await getOutcome(parseReceipt(session, 'faded', { ownKey: OWN_KEY }))).toBe('accepted');
  });

  test('Plus lifts the free allowance', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 20);
    await grantPlus(session);

    expect(await getOutcome(parseReceipt(session, 'faded'))).toBe('accepted');
  });

  test('deleting the account deletes its usage', async () => {
    const session = await createSessionWithUsage('freeAiEntries', 3);

    await deleteCloudAccount(session);

    expect(await listQuotaCounters(session)).toEqual([]);
  });

  test('a client cannot reset its own usage', async () => {
    const { cloud, userId } = await createOnlineSession();

    const write = setDoc(doc(getFirestore(cloud.app), 'quotas', userId, 'counters', 'aiCalls'), {
      count: 0,
    });

    await expect(write).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('advisor', () => {
  test('it requires Plus or an own key', async () => {
    const { cloud } = await createOnlineSession();

    expect(await getOutcome(callFunction(cloud, advisorContract, QUESTION))).toBe('plusRequired');
  });

  test('an invented own key is refused by the provider and never replaced by the server key', async () => {
    const { cloud } = await createOnlineSession();

    expect(
      await getOutcome(callFunction(cloud, advisorContract, { ...QUESTION, ownKey: REJECTED_KEY })),
    ).toBe('aiKeyRejected');
  });

  test('it streams the answer to a Plus user', async () => {
    const session = await createOnlineSession();
    await grantPlus(session);
    const { functions, functionsUrl } = session.cloud;

    const { stream, data } = await httpsCallableFromURL(
      functions,
      `${functionsUrl}/advisor`,
    ).stream(QUESTION);

    const chunks = [];
    for await (const chunk of stream) {
      chunks.push(chunk);
    }
    expect(chunks.length).toBeGreaterThan(1);
    expect(await data).toEqual({ answer: chunks.join('') });
  });
});
