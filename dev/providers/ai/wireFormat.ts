/** Responses in the format of the OpenAI API. */
import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import { sendJson } from '../http';

export interface Completion {
  content: string | null;
  refusal?: string;
  /** `disconnect` closes the connection early and `hang` never ends the response. */
  ending: 'stop' | 'length' | 'disconnect' | 'hang';
}

const CHUNK_DELAY_MS = 20;

function createEnvelope(object: string, model: string) {
  return { id: `chatcmpl-${randomUUID()}`, object, created: Math.floor(Date.now() / 1000), model };
}

export function sendError(
  response: ServerResponse,
  status: number,
  type: string,
  message: string,
): void {
  sendJson(response, status, { error: { message, type, param: null, code: null } });
}

export function sendCompletion(
  response: ServerResponse,
  model: string,
  completion: Completion,
): void {
  const { content, refusal = null, ending } = completion;
  if (ending === 'disconnect') {
    response.destroy();
  } else if (ending !== 'hang') {
    sendJson(response, 200, {
      ...createEnvelope('chat.completion', model),
      choices: [
        { index: 0, message: { role: 'assistant', content, refusal }, finish_reason: ending },
      ],
    });
  }
}

export async function streamCompletion(
  response: ServerResponse,
  model: string,
  completion: Completion,
): Promise<void> {
  const { content, refusal, ending } = completion;
  const envelope = createEnvelope('chat.completion.chunk', model);

  function writeChunk(delta: object, finishReason: string | null = null): void {
    const choices = [{ index: 0, delta, finish_reason: finishReason }];
    response.write(`data: ${JSON.stringify({ ...envelope, choices })}\n\n`);
  }

  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  writeChunk({ role: 'assistant', content: '', refusal });
  for (const word of content?.match(/\S+\s*/g) ?? []) {
    await waitForDelay(CHUNK_DELAY_MS);
    writeChunk({ content: word });
  }
  if (ending === 'disconnect') {
    response.end();
  } else if (ending !== 'hang') {
    writeChunk({}, ending);
    response.end('data: [DONE]\n\n');
  }
}
