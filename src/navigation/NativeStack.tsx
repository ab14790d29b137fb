import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export const NativeStack = createNativeStackNavigator();

export const STACK_OPTIONS = {
  headerShown: false,
  // From iOS 26 a drag to the right anywhere goes back by default, also across a chart.
  fullScreenGestureEnabled: false,
};

/** Each screen declares its own parameters with `ScreenProps`. */
export function renderScreens(getterByName: Record<string, () => unknown>) {
  return Object.entries(getterByName).map(([name, getComponent]) => (
    <NativeStack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}
