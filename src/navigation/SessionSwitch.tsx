import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { useApp, useObservable } from '../hooks/appContext';
import { createQueryClient } from '../hooks/queryClient';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { SessionRoot } from './SessionRoot';

/** Shows Sign-in or the signed-in app. */
export function SessionSwitch() {
  const { sessionManager } = useApp();
  const state = useObservable(sessionManager.state);
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  switch (state.status) {
    case 'opening':
      return <Screen />;
    case 'failed':
      return (
        <Screen>
          <ErrorState error={state.error} onRetry={sessionManager.restoreSession} />
        </Screen>
      );
    case 'signedOut':
      return (
        <QueryClientProvider client={signedOutQueryClient}>
          <SignInScreen />
        </QueryClientProvider>
      );
    case 'open':
      return <SessionRoot key={state.session.userId} session={state.session} />;
  }
}
