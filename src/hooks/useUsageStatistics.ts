import { useCallback, useLayoutEffect, useRef } from 'react';
import { startUsageStatistics, type UsageRecorder } from '../services/usageStatistics';
import { useProfile, useSession } from './appContext';

/**
 * Runs usage statistics and crash reports while the profile allows them. A profile exists only
 * after Onboarding has shown the privacy notice. Returns the function that counts a screen view.
 */
export function useUsageStatistics(): (screenName: string | undefined) => void {
  const session = useSession();
  const { usageStats } = useProfile();
  const recorder = useRef<UsageRecorder | null>(null);

  useLayoutEffect(() => {
    session.platform.crashReporter.setEnabled(usageStats);
    recorder.current = usageStats ? startUsageStatistics(session) : null;
    return () => recorder.current?.stop();
  }, [session, usageStats]);

  return useCallback(screenName => screenName && recorder.current?.recordScreen(screenName), []);
}
