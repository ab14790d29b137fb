import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { Permissions } from '../platform/Permissions';

const NATIVE_PERMISSIONS =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const permissions: Permissions = {
  requestPermission: async name => (await request(NATIVE_PERMISSIONS[name])) === RESULTS.GRANTED,
};
