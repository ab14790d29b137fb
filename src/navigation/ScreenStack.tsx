import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, Suspense } from 'react';
import { Screen } from '../components/Screen';

export const Stack = createNativeStackNavigator();

export function renderLazyScreen({ children }: { children: ReactElement }) {
  return <Suspense fallback={<Screen />}>{children}</Suspense>;
}

/** Each screen declares its own parameters with `ScreenProps`. */
export function renderScreens(componentByName: Record<string, unknown>) {
  return Object.entries(componentByName).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ));
}
