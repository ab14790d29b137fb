import { buildSync } from 'esbuild';
import { FUNCTIONS_URL } from '../../dev/settings';
import { createRandomId } from '../../src/domain/ids';
import { createOnlineSession, deleteFirebaseApps } from '../support/emulatorSessions';

interface FunctionCase {
  /** Passes validation. */
  request: object;
  /** Fields that make `request` exceed a limit. */
  oversized: object;
  /** The HTTP status of `request` without an ID token. */
  signedOutStatus?: number;
}

const LONG_TEXT = 'A'.repeat(100_000);
const ledgerId = createRandomId();
const LEDGER_CASE = { request: { ledgerId }, oversized: { ledgerId: LONG_TEXT } };
const MEMBER_CASE = {
  request: { ledgerId, memberId: 'member' },
  oversized: { memberId: LONG_TEXT },
};

function createParseCase(maxByteCount: number): FunctionCase {
  return {
    request: {
      mediaBase64: 'AAAA',
      captureDate: '2024-07-10',
      baseCurrency: 'SGD',
      categories: [],
      ownKey: null,
    },
    oversized: { mediaBase64: Buffer.alloc(maxByteCount + 3).toString('base64') },
  };
}

const LISTING = { symbol: 'FIXED', exchange: 'US' };

const CASE_BY_FUNCTION_NAME: Record<string, FunctionCase> = {
  accountStatus: {
    request: { userId: 'member', epoch: null },
    oversized: { userId: LONG_TEXT },
    signedOutStatus: 200,
  },
  advisor: {
    request: {
      summary: { currency: 'SGD', today: '2024-07-10', months: [] },
      history: [],
      question: 'How am I doing?',
      ownKey: null,
    },
    oversized: { question: LONG_TEXT },
  },
  createLedger: {
    request: { ledgerId, name: 'Home', baseCurrency: 'SGD', displayName: 'Owner' },
    oversized: { name: LONG_TEXT },
  },
  deleteAccount: { request: {}, oversized: { note: LONG_TEXT } },
  deleteLedger: LEDGER_CASE,
  fxRates: {
    request: { startDate: '2024-07-10', endDate: '2024-07-10', currencies: ['USD'] },
    oversized: { currencies: Array(4001).fill('USD') },
  },
  joinLedger: {
    request: { inviteCode: 'ABCD2345', displayName: 'Owner' },
    oversized: { inviteCode: LONG_TEXT },
  },
  leaveLedger: LEDGER_CASE,
  parseReceipt: createParseCase(4 * 1024 * 1024),
  parseVoice: createParseCase(2 * 1024 * 1024),
  quotes: { request: { listings: [LISTING] }, oversized: { listings: Array(101).fill(LISTING) } },
  removeLedgerMember: MEMBER_CASE,
  renameLedger: { request: { ledgerId, name: 'Home' }, oversized: { name: LONG_TEXT } },
  rotateInviteCode: {
    request: { ledgerId, inviteCode: 'ABCD2345' },
    oversized: { inviteCode: LONG_TEXT },
  },
  setDisplayName: { request: { displayName: 'Owner' }, oversized: { displayName: LONG_TEXT } },
  settleUp: LEDGER_CASE,
  symbolSearch: { request: { query: 'shell' }, oversized: { query: LONG_TEXT } },
  transferLedgerOwnership: MEMBER_CASE,
  usageStats: {
    request: { counts: { screen_Dashboard: 1 } },
    oversized: { counts: { [LONG_TEXT]: 1 } },
    signedOutStatus: 204,
  },
  verifyPurchases: {
    request: { purchases: [] },
    oversized: { purchases: Array(11).fill({ store: 'appStore', token: '1' }) },
  },
};

let idToken: string | undefined;

beforeAll(async () => {
  const { cloud } = await createOnlineSession({ baseCurrency: null });
  idToken = await cloud.auth.currentUser?.getIdToken();
});

afterAll(deleteFirebaseApps);

/** `usageStats` is a plain HTTP function; the others use the callable protocol. */
async function postRequest(name: string, data: unknown, token: string | undefined) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(name === 'usageStats' ? data : { data }),
  });
  return { status: response.status, body: await response.text() };
}

test('every deployed function has a case', () => {
  const { metafile } = buildSync({
    entryPoints: ['functions/src/index.ts'],
    bundle: true,
    format: 'esm',
    packages: 'external',
    metafile: true,
    write: false,
  });
  const functionNames = Object.values(metafile.outputs).flatMap(output => output.exports);

  expect(Object.keys(CASE_BY_FUNCTION_NAME).sort()).toEqual(functionNames.sort());
});

describe.each(Object.entries(CASE_BY_FUNCTION_NAME))('%s', (name, functionCase) => {
  const { request, oversized, signedOutStatus = 401 } = functionCase;
  // The app selects its message by the error code in the body.
  const refusal = {
    status: 400,
    body: expect.stringContaining(name === 'usageStats' ? 'Expected a POST' : '"invalidInput"'),
  };

  test(`responds to a signed-out caller with HTTP ${signedOutStatus}`, async () => {
    expect(await postRequest(name, request, undefined)).toMatchObject({ status: signedOutStatus });
  });

  test('refuses malformed input', async () => {
    const mistypedRequests = Object.keys(request).map(key => ({ ...request, [key]: true }));

    for (const data of [[], ...mistypedRequests]) {
      expect(await postRequest(name, data, idToken)).toEqual(refusal);
    }
  });

  test('refuses oversized input', async () => {
    expect(await postRequest(name, { ...request, ...oversized }, idToken)).toEqual(refusal);
  });
});
