import { advisorContract, type AdvisorRequest } from '../../../src/domain/ai/advisor';
import {
  parseReceiptContract,
  type ParseRequest,
  type ParseResponse,
  parseVoiceContract,
} from '../../../src/domain/ai/parsing';
import { AppError } from '../../../src/domain/errors';
import { hasPlus, PLUS_SECRETS } from '../plus';
import { type CallContext, defineCallable } from '../shared/callable';
import { requireQuota, reserveQuota } from '../shared/quotas';
import { streamAdvice } from './advice';
import { extractFromReceipt, extractFromRecording } from './extraction';
import { aiApiKey, callProvider, type Provider } from './provider';

/** A request holds several copies of up to 4 MB of media, so concurrency is bounded by memory. */
const OPTIONS = {
  secrets: [aiApiKey, ...PLUS_SECRETS],
  memory: '512MiB' as const,
  concurrency: 10,
};

async function requirePlus(userId: string): Promise<void> {
  if (!(await hasPlus(userId))) {
    throw new AppError('plusRequired', 'The call requires Plus or ownKey');
  }
}

/** A call counts toward the daily limit whether or not it then succeeds. */
async function countCall(userId: string): Promise<void> {
  await requireQuota(userId, 'aiCalls', { errorCode: 'aiDailyLimit' });
}

function createParseHandler(
  extract: (provider: Provider, request: ParseRequest) => Promise<ParseResponse>,
) {
  return async (request: ParseRequest, { userId, response }: CallContext) => {
    const { ownKey } = request;
    await countCall(userId);
    const freeEntry = ownKey === null ? await reserveQuota(userId, 'freeAiEntries') : null;
    if (ownKey === null && freeEntry === null) {
      await requirePlus(userId);
    }
    try {
      return await callProvider({ ownKey, callerSignal: response?.signal }, provider =>
        extract(provider, request),
      );
    } catch (error) {
      await freeEntry?.release();
      throw error;
    }
  };
}

async function answerQuestion(request: AdvisorRequest, { userId, response }: CallContext) {
  const { ownKey } = request;
  if (ownKey === null) {
    await requirePlus(userId);
  }
  await countCall(userId);
  const answer = await callProvider({ ownKey, callerSignal: response?.signal }, provider =>
    streamAdvice(provider, request, text => response?.sendChunk(text)),
  );
  return { answer };
}

export const parseVoice = defineCallable(
  parseVoiceContract,
  createParseHandler(extractFromRecording),
  OPTIONS,
);
export const parseReceipt = defineCallable(
  parseReceiptContract,
  createParseHandler(extractFromReceipt),
  OPTIONS,
);
export const advisor = defineCallable(advisorContract, answerQuestion, OPTIONS);
