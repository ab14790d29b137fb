import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useBackButton } from '../../../components/useBackButton';
import { useApp } from '../../../hooks/appContext';
import { useAuthenticateOwner } from './useAuthenticateOwner';

const LOCK_TIMEOUT_MS = 5 * 60_000;

export function useLockViewModel(isEnabled: boolean) {
  const { appStatus, appSwitcher, clock } = useApp().platform;
  const authentication = useAuthenticateOwner();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasBeenUnlocked, setHasBeenUnlocked] = useState(!isEnabled);
  const [isActive, setIsActive] = useState(() => appStatus.getValue() === 'active');

  async function requestUnlock(): Promise<void> {
    const result = await authentication.mutateAsync();
    // A device with no way to authenticate would otherwise be locked out for good.
    if (result === 'succeeded' || result === 'unavailable') {
      setIsLocked(false);
      setHasBeenUnlocked(true);
      authentication.reset();
    }
  }

  useEffect(() => {
    appSwitcher.setContentHidden(isEnabled);
    // A system prompt makes the app `inactive`, so only `background` starts the timeout.
    let backgroundedAtMs: number | null = null;
    return appStatus.subscribe(status => {
      if (status === 'background') {
        backgroundedAtMs ??= clock.getTime();
      } else if (status === 'active' && backgroundedAtMs !== null) {
        const elapsedMs = clock.getTime() - backgroundedAtMs;
        backgroundedAtMs = null;
        // A negative duration means that the clock was set back.
        if (isEnabled && (elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0)) {
          Keyboard.dismiss();
          setIsLocked(true);
        }
      }
      setIsActive(status === 'active');
    });
  }, [appStatus, appSwitcher, clock, isEnabled]);

  // The back button would otherwise navigate the covered screens.
  useBackButton(isLocked, () => BackHandler.exitApp());

  const promptOnce = useEffectEvent(() => authentication.isIdle && requestUnlock());
  useEffect(() => {
    if (isLocked && isActive) {
      void promptOnce();
    }
  }, [isLocked, isActive]);

  return {
    isLocked,
    hasBeenUnlocked,
    isCovered: isLocked || (isEnabled && !isActive),
    hasFailed: authentication.data === 'failed',
    isPrompting: authentication.isPending,
    requestUnlock,
  };
}
