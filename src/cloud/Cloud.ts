import { type FirebaseApp, type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Functions, getFunctions } from 'firebase/functions';

interface CloudSettings {
  firebaseOptions: FirebaseOptions;
  /** A function's URL is this URL, a slash and the function's name. */
  functionsUrl: string;
}

/** The Firebase clients. Firestore is obtained from `app` on first use, after start-up. */
export interface Cloud {
  app: FirebaseApp;
  auth: Auth;
  functions: Functions;
  functionsUrl: string;
}

/** `appName` separates several clients in one process. */
export function createCloud(
  { firebaseOptions, functionsUrl }: CloudSettings,
  authPersistence: Persistence,
  appName?: string,
): Cloud {
  const app = initializeApp(firebaseOptions, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  return { app, auth, functions: getFunctions(app), functionsUrl };
}
