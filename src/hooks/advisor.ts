import { useEffect, useRef, useState } from 'react';
import { askAdvisor, getSpendingSummary } from '../services/advisor';
import { useSession } from './appContext';
import { useLocalQuery } from './useLocalQuery';

/** A question and its answer, which is partial unless `status` is `complete`. */
export interface Exchange {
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
  const [exchanges, setExchanges] = useState<Exchange[]>([]);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function runExchange(earlierExchanges: Exchange[], question: string): Promise<void> {
    abortControllerRef.current?.abort();
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    let exchange: Exchange = { question, answer: '', status: 'streaming' };

    function updateExchange(changes: Partial<Exchange>): void {
      exchange = { ...exchange, ...changes };
      if (abortControllerRef.current === abortController) {
        setExchanges([...earlierExchanges, exchange]);
      }
    }

    updateExchange({});
    const { signal } = abortController;
    const history = earlierExchanges.filter(({ answer }) => answer !== '');
    try {
      const answer = await askAdvisor(
        session,
        { history, question },
        { signal, onChunk: text => updateExchange({ answer: exchange.answer + text }) },
      );
      updateExchange({ answer, status: 'complete' });
    } catch (error) {
      updateExchange(signal.aborted ? { status: 'stopped' } : { status: 'failed', error });
    }
  }

  return {
    exchanges,
    askQuestion: (question: string) => runExchange(exchanges, question),
    /** Replaces the last exchange. */
    retryQuestion: (question: string) => runExchange(exchanges.slice(0, -1), question),
    stopAnswer: () => abortControllerRef.current?.abort(),
  };
}
