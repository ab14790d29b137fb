import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The React Native build exports this function, but the package's typings omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence = getReactNativePersistence(createAsyncStorage('auth'));
