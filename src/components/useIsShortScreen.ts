import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_SCREEN_HEIGHT = 750;

/** Is true on phones such as the iPhone SE, where a screen with a footer needs a denser layout. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_SCREEN_HEIGHT;
}
