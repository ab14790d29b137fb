import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconName } from '../components/Icon';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useTheme } from '../theme/useTheme';
import { renderScreens, NativeStack, STACK_OPTIONS } from './NativeStack';
import type { TabRoutes, TabStackRoutes } from './routes';
import { TAB_STACK_SCREENS } from './screens';
import { useStyles } from './TabNavigator.styles';

const Tab = createBottomTabNavigator<TabRoutes>();

const TABS = [
  { name: 'DashboardTab', firstScreen: 'Dashboard', labelKey: 'dashboard', icon: 'view-dashboard' },
  {
    name: 'TransactionsTab',
    firstScreen: 'Transactions',
    labelKey: 'transactions',
    icon: 'swap-vertical',
  },
  { name: 'AccountsTab', firstScreen: 'Accounts', labelKey: 'accounts', icon: 'wallet' },
  { name: 'InvestTab', firstScreen: 'Invest', labelKey: 'invest', icon: 'chart-line' },
  { name: 'MoreTab', firstScreen: 'More', labelKey: 'more', icon: 'dots-horizontal' },
] as const satisfies readonly {
  name: keyof TabRoutes;
  firstScreen: keyof TabStackRoutes;
  labelKey: string;
  icon: IconName;
}[];

const MAX_LABEL_FONT_SCALE = 1.2;

function TabStack({ firstScreen }: { firstScreen: keyof TabStackRoutes }) {
  return (
    <NativeStack.Navigator initialRouteName={firstScreen} screenOptions={STACK_OPTIONS}>
      {renderScreens(TAB_STACK_SCREENS)}
    </NativeStack.Navigator>
  );
}

export function TabNavigator() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: sizes.fab + insets.bottom },
      }}
    >
      {TABS.map(({ name, firstScreen, labelKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{
            tabBarAccessibilityLabel: t(`common.tabs.${labelKey}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="lg" color={focused ? 'primary' : 'muted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="micro"
                color={focused ? 'primary' : 'muted'}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={styles.label}
              >
                {t(`common.tabs.${labelKey}`)}
              </Text>
            ),
          }}
        >
          {() => <TabStack firstScreen={firstScreen} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
