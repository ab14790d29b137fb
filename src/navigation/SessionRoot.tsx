import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { ErrorState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ToastProvider } from '../components/ToastProvider';
import { ProfileContext, SessionContext, useSession } from '../hooks/appContext';
import { useProfileQuery } from '../hooks/profile';
import { createQueryClient, startQueryInvalidation } from '../hooks/queryClient';
import { useSyncEngine } from '../hooks/sync';
import { useDeviceTranslator } from '../hooks/useDeviceTranslator';
import { useStoredValue } from '../hooks/useStoredValue';
import { TranslatorProvider, useTranslator } from '../i18n/TranslatorProvider';
import { LockGate } from '../screens/Lock/LockGate';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { SyncGate } from '../screens/Sync/SyncGate';
import { startBackgroundTasks } from '../services/backgroundTasks';
import { LANGUAGE_SETTING, LOCK_ENABLED_SETTING } from '../services/deviceSettings';
import type { Session } from '../services/session';
import { ThemeProvider } from '../theme/ThemeProvider';
import { AppNavigator } from './AppNavigator';

function OnboardedApp() {
  const session = useSession();
  const translator = useTranslator();
  useEffect(() => startBackgroundTasks(session, translator), [session, translator]);
  return <AppNavigator />;
}

/** Waits for the profile and the device settings, then applies the language, theme and lock. */
function ProfileGate() {
  const { device } = useSession().platform;
  const profileQuery = useProfileQuery();
  const lockQuery = useStoredValue(LOCK_ENABLED_SETTING);
  const languageQuery = useStoredValue(LANGUAGE_SETTING);
  const translator = useDeviceTranslator(device, languageQuery.data ?? null);
  const profile = profileQuery.data;
  const themePreference = profile?.theme ?? 'system';
  useSyncEngine({ isEnabled: profile !== undefined });
  useEffect(() => {
    device.setNativeTheme(themePreference);
    return () => device.setNativeTheme('system');
  }, [device, themePreference]);

  if (profile === undefined || lockQuery.data === undefined || languageQuery.isLoading) {
    const failedQuery = [profileQuery, lockQuery].find(query => query.error);
    return (
      <Screen>
        {failedQuery && <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />}
      </Screen>
    );
  }
  return (
    <ProfileContext.Provider value={profile}>
      <TranslatorProvider translator={translator}>
        <ThemeProvider preference={themePreference}>
          <LockGate isEnabled={lockQuery.data}>
            <ToastProvider>
              <ConfirmProvider>
                <SyncGate hasProfile={profile !== null}>
                  {profile ? <OnboardedApp /> : <OnboardingScreen />}
                </SyncGate>
              </ConfirmProvider>
            </ToastProvider>
          </LockGate>
        </ThemeProvider>
      </TranslatorProvider>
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
