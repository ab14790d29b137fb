import { useState } from 'react';
import { useConversation } from '../../../hooks/advisor';
import { useIsOnline } from '../../../hooks/appContext';
import { useOwnKeySuffix } from '../../../hooks/ownKey';
import { useEntitlement } from '../../../hooks/plus';

/** The server enforces access; this only selects what the screen offers. */
function useAccess(): 'loading' | 'locked' | 'unlocked' {
  const entitlement = useEntitlement();
  const ownKeyQuery = useOwnKeySuffix();
  if (entitlement?.active || ownKeyQuery.data) {
    return 'unlocked';
  }
  return entitlement === undefined || ownKeyQuery.isPending ? 'loading' : 'locked';
}

export function useAdvisorViewModel() {
  const conversation = useConversation();
  const isOnline = useIsOnline();
  const [typedQuestion, setTypedQuestion] = useState('');
  const isStreaming = conversation.turns.some(({ status }) => status === 'streaming');
  const canSend = isOnline && !isStreaming && typedQuestion.trim() !== '';

  function sendTypedQuestion(): void {
    if (canSend) {
      setTypedQuestion('');
      void conversation.askQuestion(typedQuestion.trim());
    }
  }

  return {
    ...conversation,
    access: useAccess(),
    isOnline,
    isStreaming,
    canSend,
    typedQuestion,
    setTypedQuestion,
    sendTypedQuestion,
  };
}

export type AdvisorViewModel = ReturnType<typeof useAdvisorViewModel>;
