import { createObservable } from '../../../src/domain/emitter';
import type { AuthenticationResult, Biometrics } from '../../../src/platform/Biometrics';
import type { AppStatus } from '../../../src/platform/Platform';
import { Choice, ControlGroup, createPreviewSetting } from '../controls';

export const appStatus = createObservable<AppStatus>('active');

const authenticationResult = createPreviewSetting<AuthenticationResult>(
  'authenticationResult',
  'succeeded',
);

export const biometrics: Biometrics = { authenticate: async () => authenticationResult.getValue() };

export function AppLockControls() {
  return (
    <ControlGroup title="App">
      <Choice
        label="App state"
        options={['active', 'inactive', 'background']}
        setting={appStatus}
      />
      <Choice
        label="Face ID result"
        options={['succeeded', 'cancelled', 'failed', 'unavailable']}
        setting={authenticationResult}
      />
    </ControlGroup>
  );
}
