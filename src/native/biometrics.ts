import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../platform/Biometrics';

/** Android reports a busy sensor with this error. It must not unlock the app. */
const TEMPORARY_SENSOR_ERROR = 'BIOMETRIC_ERROR_HW_UNAVAILABLE';

export const biometrics: Biometrics = {
  async authenticate({ message, cancelLabel }) {
    const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });
    try {
      const { available, error } = await sensor.isSensorAvailable();
      if (!available) {
        return error === TEMPORARY_SENSOR_ERROR ? 'failed' : 'unavailable';
      }
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
      });
      return success ? 'succeeded' : 'cancelled';
    } catch {
      // The library rejects for a lockout and for a prompt that the system dismissed.
      return 'failed';
    }
  },
};
