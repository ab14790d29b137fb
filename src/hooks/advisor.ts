import { useEffect, useRef, useState } from 'react';
import { askAdvisor, getSpendingSummary } from '../services/advisor';
import { useSession } from './appContext';
import { useLocalQuery } from './useLocalQuery';

/** A question and its answer, which is partial unless `status` is `complete`. */
export interface ConversationTurn {
  question: string;
  answer: string;
  status: 'streaming' | 'complete' | 'stopped' | 'failed';
  error?: unknown;
}

export function useSpendingSummary() {
  return useLocalQuery({
    queryKey: ['spendingSummary'],
    tableNames: ['transactions', 'categories', 'profiles'],
    load: getSpendingSummary,
  });
}

/** The conversation is not stored; it lasts as long as the calling component. */
export function useConversation() {
  const session = useSession();
  const [turns, setTurns] = useState<ConversationTurn[]>([]);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runTurn(earlierTurns: ConversationTurn[], question: string): Promise<void> {
    abortControllerRef.current?.abort();
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    let turn: ConversationTurn = { question, answer: '', status: 'streaming' };

    function updateTurn(changes: Partial<ConversationTurn>): void {
      turn = { ...turn, ...changes };
      if (abortControllerRef.current === abortController) {
        setTurns([...earlierTurns, turn]);
      }
    }

    updateTurn({});
    const { signal } = abortController;
    const history = earlierTurns.filter(({ answer }) => answer !== '');
    try {
      const answer = await askAdvisor(
        session,
        { history, question },
        { signal, onChunk: text => updateTurn({ answer: turn.answer + text }) },
      );
      updateTurn({ answer, status: 'complete' });
    } catch (error) {
      updateTurn(signal.aborted ? { status: 'stopped' } : { status: 'failed', error });
    }
  }

  return {
    turns,
    askQuestion: (question: string) => runTurn(turns, question),
    /** Replaces the last turn. */
    retryQuestion: (question: string) => runTurn(turns.slice(0, -1), question),
    stopAnswer: () => abortControllerRef.current?.abort(),
  };
}
