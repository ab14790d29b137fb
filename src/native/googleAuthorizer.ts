import { Platform } from 'react-native';
import { type AppAuthError, authorize } from 'react-native-app-auth';
import { AppError } from '../domain/errors';
import { APPLICATION_ID } from '../domain/plus';
import type { GoogleAuthorizer } from '../platform/GoogleAuthorizer';

export interface GoogleClientIds {
  iosClientId: string;
  androidClientId: string;
}

/** Google accepts the application id as the scheme. Both native projects register it. */
const GOOGLE_REDIRECT_URL = `${APPLICATION_ID}:/oauth2redirect/google`;

/**
 * The library has no error code for cancellation. AppAuth for Android describes it in English; on
 * iOS the localised message contains the error domain and OIDErrorCodeUserCanceledAuthorizationFlow.
 */
const CANCELLATION_MESSAGE_PATTERN =
  /User cancelled flow|Data intent is null|org\.openid\.appauth\.general\D*-3\b/;

function isCancellation({ code, message }: AppAuthError): boolean {
  return code === 'access_denied' || CANCELLATION_MESSAGE_PATTERN.test(message);
}

export function createGoogleAuthorizer(clientIds: GoogleClientIds): GoogleAuthorizer {
  return {
    async requestIdToken() {
      try {
        const { idToken } = await authorize({
          issuer: 'https://accounts.google.com',
          clientId: Platform.OS === 'ios' ? clientIds.iosClientId : clientIds.androidClientId,
          redirectUrl: GOOGLE_REDIRECT_URL,
          scopes: ['openid', 'email'],
          additionalParameters: { prompt: 'select_account' },
        });
        return idToken;
      } catch (error) {
        if (isCancellation(error as AppAuthError)) {
          return null;
        }
        throw new AppError('googleSignInFailed', `Google authorization failed: ${error}`, error);
      }
    },
  };
}
