import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back button while `isEnabled`, for steps that are not navigator screens. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
