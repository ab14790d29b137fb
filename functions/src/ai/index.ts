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
import { streamAdvice } from './advice';
import { extractFromReceipt, extractFromRecording } from './extraction';
import { aiApiKey, callProvider, type Provider } from './provider';
import { recordCall, releaseFreeEntry, reserveFreeEntry } from './usage';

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

function createParseHandler(
  extract: (provider: Provider, request: ParseRequest) => Promise<ParseResponse>,
) {
  return async (request: ParseRequest, { userId, response }: CallContext) => {
    const { ownKey } = request;
    const parseMedia = () =>
      callProvider({ ownKey, callerSignal: response?.signal }, provider =>
        extract(provider, request),
      );
    if (ownKey !== null) {
      await recordCall(userId);
      return parseMedia();
    }
    const reservedMonth = await reserveFreeEntry(userId);
    if (reservedMonth === null) {
      await requirePlus(userId);
      return parseMedia();
    }
    try {
      return await parseMedia();
    } catch (error) {
      await releaseFreeEntry(userId, reservedMonth);
      throw error;
    }
  };
}

async function answerQuestion(request: AdvisorRequest, { userId, response }: CallContext) {
  const { ownKey } = request;
  if (ownKey === null) {
    await requirePlus(userId);
  }
  await recordCall(userId);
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
