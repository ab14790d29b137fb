import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { ErrorState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ToastProvider } from '../components/ToastProvider';
import { ProfileContext, SessionContext, useSession } from '../hooks/appContext';
import { useProfileQuery } from '../hooks/profile';
import { createQueryClient, startQueryInvalidation } from '../hooks/queryClient';
import { useTranslator } from '../i18n/TranslatorProvider';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { startBackgroundTasks } from '../services/backgroundTasks';
import type { Session } from '../services/session';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppNavigator } from './AppNavigator';

function OnboardedApp() {
  const session = useSession();
  const translator = useTranslator();
  useEffect(() => startBackgroundTasks(session, translator), [session, translator]);
  return <AppNavigator />;
}

function ProfileGate() {
  const { data: profile, error, refetch } = useProfileQuery();
  if (profile === undefined) {
    return <Screen>{error && <ErrorState error={error} onRetry={refetch} />}</Screen>;
  }
  return (
    <ProfileContext.Provider value={profile}>
      <ThemeProvider preference={profile?.theme ?? 'system'}>
        <ToastProvider>
          <ConfirmProvider>{profile ? <OnboardedApp /> : <OnboardingScreen />}</ConfirmProvider>
        </ToastProvider>
      </ThemeProvider>
    </ProfileContext.Provider>
  );
}

/** Everything that a signed-in user sees. Its query cache lives as long as `session`. */
export function SessionRoot({ session }: { session: Session }) {
  const [queryClient] = useState(createQueryClient);
  useLayoutEffect(() => startQueryInvalidation(queryClient, session), [queryClient, session]);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <SessionContext.Provider value={session}>
      <QueryClientProvider client={queryClient}>
        <ProfileGate />
      </QueryClientProvider>
    </SessionContext.Provider>
  );
}
