import { parseReleaseSettings } from './releaseSettings';

test('the error names each setting that is unset or malformed', () => {
  const json = {
    firebaseProjectId: 'crossrate',
    firebaseApiKey: '',
    googleIosClientId: '1.apps.googleusercontent.com',
    googleAndroidClientId: '2',
  };

  expect(() => parseReleaseSettings(json)).toThrow(
    'release.json has no valid value for: firebaseApiKey, googleAndroidClientId, bugsnagApiKey.',
  );
});
