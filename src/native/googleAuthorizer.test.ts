import { authorize } from 'react-native-app-auth';
import { createGoogleAuthorizer } from './googleAuthorizer';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-app-auth', () => ({ authorize: jest.fn() }));

const authorizer = createGoogleAuthorizer({ iosClientId: 'ios', androidClientId: 'android' });

function rejectAuthorization(code: string, message: string) {
  jest.mocked(authorize).mockRejectedValue(Object.assign(new Error(message), { code }));
}

test('the ID token is requested with the client id of the platform', async () => {
  jest.mocked(authorize).mockResolvedValue({ idToken: 'token' });

  expect(await authorizer.requestIdToken()).toBe('token');
  expect(authorize).toHaveBeenCalledWith(expect.objectContaining({ clientId: 'ios' }));
});

test.each([
  ['authentication_error', 'User cancelled flow'],
  [
    'authentication_failed',
    'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  ],
  ['authentication_failed', '操作を完了できませんでした。（org.openid.appauth.generalエラー-3）'],
  ['access_denied', 'The user denied access'],
])('%s with the message "%s" is a cancellation', async (code, message) => {
  rejectAuthorization(code, message);

  expect(await authorizer.requestIdToken()).toBeNull();
});

test('any other failure has the code googleSignInFailed', async () => {
  rejectAuthorization('authentication_failed', '(org.openid.appauth.general error -5.)');

  await expect(authorizer.requestIdToken()).rejects.toMatchObject({ code: 'googleSignInFailed' });
});
