import { toFile } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionUserMessageParam } from 'openai/resources/chat/completions';
import {
  EMPTY_FIELDS,
  type ParsedFields,
  type ParseRequest,
  type ParseResponse,
} from '../../../src/domain/ai/parsing';
import { AppError } from '../../../src/domain/errors';
import { MAX_NOTE_LENGTH } from '../../../src/domain/limits';
import { type Extraction, extractionSchema, toParsedFields } from './parsedFields';
import { EXTRACTION_INSTRUCTIONS } from './prompts';
import { assertCompleted, type Provider } from './provider';

/** Includes reasoning tokens. */
const MAX_COMPLETION_TOKEN_COUNT = 2000;

function parseExtraction(content: string): Extraction {
  try {
    return extractionSchema.parse(JSON.parse(content));
  } catch {
    throw new AppError('aiUnreadable', 'The completion does not match extractionSchema');
  }
}

function createDataMessage(
  { captureDate, baseCurrency, categories }: ParseRequest,
  transcript?: string,
): ChatCompletionUserMessageParam {
  const indexedCategories = categories.map(({ name, kind }, index) => ({ index, name, kind }));
  return {
    role: 'user',
    content: JSON.stringify({
      captureDate,
      baseCurrency,
      categories: indexedCategories,
      transcript,
    }),
  };
}

async function extractFields(
  { client, chatModel, signal }: Provider,
  request: ParseRequest,
  userMessages: ChatCompletionUserMessageParam[],
): Promise<ParsedFields> {
  const completion = await client.chat.completions.create(
    {
      model: chatModel,
      messages: [{ role: 'system', content: EXTRACTION_INSTRUCTIONS }, ...userMessages],
      response_format: zodResponseFormat(extractionSchema, 'transaction'),
      max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
      store: false,
    },
    { signal },
  );
  const [choice] = completion.choices;
  assertCompleted(choice?.finish_reason, Boolean(choice?.message.refusal));
  return toParsedFields(parseExtraction(choice?.message.content ?? ''), request);
}

export async function extractFromRecording(
  provider: Provider,
  request: ParseRequest,
): Promise<ParseResponse> {
  const { client, transcriptionModel, signal } = provider;
  const file = await toFile(Buffer.from(request.mediaBase64, 'base64'), 'recording.m4a', {
    type: 'audio/mp4',
  });
  const { text } = await client.audio.transcriptions.create(
    { file, model: transcriptionModel },
    { signal },
  );
  const transcript = text.trim().slice(0, MAX_NOTE_LENGTH);
  if (transcript === '') {
    return { fields: EMPTY_FIELDS, transcript: null };
  }
  const fields = await extractFields(provider, request, [createDataMessage(request, transcript)]);
  return { fields, transcript };
}

export async function extractFromReceipt(
  provider: Provider,
  request: ParseRequest,
): Promise<ParseResponse> {
  const url = `data:image/jpeg;base64,${request.mediaBase64}`;
  const fields = await extractFields(provider, request, [
    createDataMessage(request),
    { role: 'user', content: [{ type: 'image_url', image_url: { url } }] },
  ]);
  return { fields, transcript: null };
}
