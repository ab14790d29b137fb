import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from 'firebase/auth';
import { AppError, type ErrorCode } from '../domain/errors';
import type { User } from '../domain/user';
import type { Cloud } from './Cloud';

export interface Credentials {
  email: string;
  password: string;
}

const ERROR_CODE_BY_AUTH_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'offline',
};

function toAppError(error: unknown): AppError {
  const code = error instanceof FirebaseError ? ERROR_CODE_BY_AUTH_CODE[error.code] : undefined;
  return new AppError(code ?? 'unknown', `Authentication failed: ${error}`, error);
}

async function resolveUser(request: Promise<UserCredential>): Promise<User> {
  try {
    const { user } = await request;
    return { userId: user.uid, email: user.email ?? '' };
  } catch (error) {
    throw toAppError(error);
  }
}

export function signInWithPassword({ auth }: Cloud, { email, password }: Credentials) {
  return resolveUser(signInWithEmailAndPassword(auth, email, password));
}

export function registerWithPassword({ auth }: Cloud, { email, password }: Credentials) {
  return resolveUser(createUserWithEmailAndPassword(auth, email, password));
}

export function signInWithGoogleToken({ auth }: Cloud, idToken: string) {
  return resolveUser(signInWithCredential(auth, GoogleAuthProvider.credential(idToken)));
}

/** Resolves for an unknown `email` too, so the form does not reveal who has an account. */
export async function requestPasswordReset({ auth }: Cloud, email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    const appError = toAppError(error);
    if (appError.code !== 'wrongCredentials') {
      throw appError;
    }
  }
}

export function signOutOfCloud({ auth }: Cloud): Promise<void> {
  return signOut(auth);
}

/** Waits until Authentication has restored its session, and returns null when it has none. */
export async function getAuthUserId({ auth }: Cloud): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}
