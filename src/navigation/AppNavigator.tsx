import {
  findFocusedRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useUsageStatistics } from '../hooks/useUsageStatistics';
import { InAppAlertBanner } from '../screens/Budgets/components/InAppAlertBanner';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/useTheme';
import { renderScreens, NativeStack, STACK_OPTIONS } from './NativeStack';
import { MODAL_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';
import { useNotificationNavigation } from './useNotificationNavigation';

const MODAL_OPTIONS = {
  animation: 'slide_from_bottom',
  animationDuration: 250,
  // The back swipe would take a drag of the crop handles at the left edge.
  gestureEnabled: false,
} as const;

export function AppNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const recordScreen = useUsageStatistics();
  const navigationRef = useNavigationContainerRef();
  useNotificationNavigation(navigationRef);
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => recordScreen('Dashboard')}
      onStateChange={state => recordScreen(state && findFocusedRoute(state)?.name)}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <NativeStack.Navigator screenOptions={STACK_OPTIONS}>
        <NativeStack.Screen name="Tabs" component={TabNavigator} />
        {/* Not native modals: on iOS those would cover sheets, dialogs and the app lock. */}
        <NativeStack.Group screenOptions={MODAL_OPTIONS}>
          {renderScreens(MODAL_SCREENS)}
        </NativeStack.Group>
      </NativeStack.Navigator>
      <InAppAlertBanner />
    </NavigationContainer>
  );
}
