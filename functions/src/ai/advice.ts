import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import type { AdvisorRequest } from '../../../src/domain/ai/advisor';
import { AppError } from '../../../src/domain/errors';
import { ADVISOR_INSTRUCTIONS } from './prompts';
import { assertCompleted, type Provider } from './provider';

/** Includes reasoning tokens. */
const MAX_COMPLETION_TOKEN_COUNT = 2500;

function createMessages({
  summary,
  history,
  question,
}: AdvisorRequest): ChatCompletionMessageParam[] {
  return [
    { role: 'system', content: ADVISOR_INSTRUCTIONS },
    { role: 'user', content: JSON.stringify(summary) },
    ...history.flatMap((exchange): ChatCompletionMessageParam[] => [
      { role: 'user', content: exchange.question },
      { role: 'assistant', content: exchange.answer },
    ]),
    { role: 'user', content: question },
  ];
}

/** Passes each part of the answer to `sendChunk` and returns the whole answer. */
export async function streamAdvice(
  { client, chatModel, signal }: Provider,
  request: AdvisorRequest,
  sendChunk: (text: string) => unknown,
): Promise<string> {
  const stream = await client.chat.completions.create(
    {
      model: chatModel,
      messages: createMessages(request),
      max_completion_tokens: MAX_COMPLETION_TOKEN_COUNT,
      store: false,
      stream: true,
    },
    { signal },
  );
  let answer = '';
  let isRefused = false;
  let finishReason: string | undefined;
  for await (const {
    choices: [choice],
  } of stream) {
    isRefused ||= Boolean(choice?.delta.refusal);
    finishReason = choice?.finish_reason ?? finishReason;
    if (choice?.delta.content) {
      answer += choice.delta.content;
      await sendChunk(choice.delta.content);
    }
  }
  assertCompleted(finishReason, isRefused);
  if (answer.trim() === '') {
    throw new AppError('aiUnreadable', 'The completion has no content');
  }
  return answer;
}
