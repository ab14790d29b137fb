import { buffer, json } from 'node:stream/consumers';
import { type ProviderCall, type ProviderHandler, sendJson } from '../http';
import {
  createAdvice,
  createExtraction,
  type ExtractionInput,
  INVALID_EXTRACTION,
} from './answers';
import {
  EXHAUSTED_KEY,
  FAULT_NAMES,
  findFixtureName,
  formatFixtureLabel,
  RECEIPT_FIXTURES,
  REJECTED_KEY,
  VOICE_FIXTURES,
} from './fixtures';
import { type Completion, sendCompletion, sendError, streamCompletion } from './wireFormat';

interface ChatRequest {
  model: string;
  stream?: boolean;
  /** The instructions, the user's data as JSON, and then a photo or the conversation. */
  messages: { content: string | { image_url: { url: string } }[] }[];
}

function findFixture<Fixture>(fixtures: Record<string, Fixture>, name: string | undefined) {
  return Object.entries(fixtures).find(([fixtureName]) => fixtureName === name)?.[1];
}

/** A fault's label becomes the transcript, so that it reaches the completion request. */
async function transcribeAudio({ request, response }: ProviderCall): Promise<void> {
  const name = findFixtureName((await buffer(request)).toString('latin1'));
  const faultName = FAULT_NAMES.find(candidate => candidate === name);
  const text = faultName
    ? formatFixtureLabel(faultName)
    : findFixture(VOICE_FIXTURES, name)?.transcript ?? '';
  sendJson(response, 200, { text });
}

function findLastMessageFixtureName({ messages }: ChatRequest): string | undefined {
  const content = messages.at(-1)?.content ?? '';
  if (typeof content === 'string') {
    return findFixtureName(content);
  }
  const imageBase64 = content[0]?.image_url.url.split(',')[1] ?? '';
  return findFixtureName(Buffer.from(imageBase64, 'base64').toString('latin1'));
}

function createContent({ stream, messages }: ChatRequest, fixtureName: string | undefined): string {
  const userData = JSON.parse(String(messages[1]?.content));
  if (stream) {
    return createAdvice(userData);
  }
  const input: ExtractionInput = userData;
  const fixture =
    findFixture(RECEIPT_FIXTURES, fixtureName) ??
    Object.values(VOICE_FIXTURES).find(({ transcript }) => transcript === input.transcript);
  return JSON.stringify(createExtraction(fixture?.fields ?? {}, input));
}

function applyFault(content: string, fixtureName: string | undefined): Completion {
  const firstHalf = content.slice(0, content.length / 2);
  switch (fixtureName) {
    case 'refusal':
      return { content: null, refusal: 'I can’t help with that.', ending: 'stop' };
    case 'truncated':
      return { content: firstHalf, ending: 'length' };
    case 'disconnect':
    case 'hang':
      return { content: firstHalf, ending: fixtureName };
    case 'nonsense':
      return { content: 'Certainly! Here is the JSON:', ending: 'stop' };
    case 'invalid-fields':
      return { content: JSON.stringify(INVALID_EXTRACTION), ending: 'stop' };
    default:
      return { content, ending: 'stop' };
  }
}

async function completeChat({ request, response }: ProviderCall): Promise<void> {
  const chatRequest = (await json(request)) as ChatRequest;
  const fixtureName = findLastMessageFixtureName(chatRequest);
  if (fixtureName === 'error') {
    return sendError(response, 500, 'server_error', 'The server had an error.');
  }
  const completion = applyFault(createContent(chatRequest, fixtureName), fixtureName);
  const sendResponse = chatRequest.stream ? streamCompletion : sendCompletion;
  return sendResponse(response, chatRequest.model, completion);
}

export const handleAiRequest: ProviderHandler = call => {
  const { path, request, response } = call;
  const apiKey = request.headers.authorization?.replace('Bearer ', '');
  if (!apiKey || apiKey === REJECTED_KEY) {
    return sendError(
      response,
      401,
      'invalid_request_error',
      `Incorrect API key provided: ${apiKey}`,
    );
  }
  if (apiKey === EXHAUSTED_KEY) {
    return sendError(response, 429, 'insufficient_quota', 'You exceeded your current quota.');
  }
  switch (path) {
    case '/audio/transcriptions':
      return transcribeAudio(call);
    case '/chat/completions':
      return completeChat(call);
    default:
      return sendError(response, 404, 'invalid_request_error', `Unknown path ${path}`);
  }
};
