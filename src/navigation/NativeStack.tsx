import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export const NativeStack = createNativeStackNavigator();

/** Each screen declares its own parameters with `ScreenProps`. */
export function renderScreens(getterByName: Record<string, () => unknown>) {
  return Object.entries(getterByName).map(([name, getComponent]) => (
    <NativeStack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
  ));
}
