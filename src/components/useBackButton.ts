import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`, for steps that are not navigator screens. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  // The latest subscription has priority, so a new `onPress` must not subscribe again.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
