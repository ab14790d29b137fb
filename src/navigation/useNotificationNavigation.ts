import type { NavigationContainerRef, NavigatorScreenParams } from '@react-navigation/native';
import { useEffect } from 'react';
import type { NotificationTarget } from '../domain/notifications';
import { useApp, useObservable } from '../hooks/appContext';
import type { TabStackRoutes } from './routes';

/** `initial: false` keeps the tab's first screen below the target, for the back button. */
function getTargetRoute(target: NotificationTarget): NavigatorScreenParams<TabStackRoutes> {
  return target.kind === 'bill'
    ? { screen: 'BillDetail', params: { billId: target.billId }, initial: false }
    : {
        screen: 'BudgetDetail',
        params: { categoryId: target.categoryId, month: target.month },
        initial: false,
      };
}

/** Opens the bill or budget of a tapped notification, including the one that launched the app. */
export function useNotificationNavigation(
  navigation: NavigationContainerRef<ReactNavigation.RootParamList>,
): void {
  const { pressedTarget } = useApp().platform.notifier;
  const target = useObservable(pressedTarget);

  useEffect(() => {
    if (!target) {
      return;
    }
    const params = getTargetRoute(target);
    function openTarget(): void {
      pressedTarget.setValue(null);
      navigation.navigate('Tabs', { screen: 'MoreTab', params }, { pop: true });
    }
    return navigation.isReady() ? openTarget() : navigation.addListener('ready', openTarget);
  }, [navigation, pressedTarget, target]);
}
