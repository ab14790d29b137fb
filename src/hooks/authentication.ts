import { useMutation } from '@tanstack/react-query';
import {
  type Credentials,
  registerWithPassword,
  requestPasswordReset,
  signInWithGoogleToken,
  signInWithPassword,
} from '../cloud/authentication';
import { useApp } from './appContext';

type AuthenticationRequest =
  | ({ method: 'signIn' | 'register' | 'resetPassword' } & Credentials)
  | { method: 'google' };

/** A successful sign-in or registration opens the user's session. */
export function useAuthenticate() {
  const { cloud, platform, sessionManager } = useApp();
  return useMutation({
    async mutationFn(request: AuthenticationRequest): Promise<void> {
      switch (request.method) {
        case 'signIn':
          return sessionManager.startSession(await signInWithPassword(cloud, request));
        case 'register':
          return sessionManager.startSession(await registerWithPassword(cloud, request));
        case 'resetPassword':
          return requestPasswordReset(cloud, request.email);
        case 'google': {
          const idToken = await platform.googleAuthorizer.requestIdToken();
          if (idToken !== null) {
            await sessionManager.startSession(await signInWithGoogleToken(cloud, idToken));
          }
        }
      }
    },
  });
}
