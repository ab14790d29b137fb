import { encodeFixtureLabel } from '../../dev/providers/ai/fixtures';
import type { PixelCrop } from '../../src/domain/ai/crop';
import type { AudioRecorder } from '../../src/platform/AudioRecorder';
import type { PermissionName, Permissions } from '../../src/platform/Permissions';
import type { PhotoPicker } from '../../src/platform/PhotoPicker';

export function createFakePermissions(): Permissions & { deniedNames: Set<PermissionName> } {
  const deniedNames = new Set<PermissionName>();
  return { deniedNames, requestPermission: async name => !deniedNames.has(name) };
}

/** Records the fixture `lunch`. Like the iOS recorder, it rejects a stop without a start. */
export function createFakeAudioRecorder(): AudioRecorder & { isRecording(): boolean } {
  let isRecording = false;
  return {
    isRecording: () => isRecording,
    async startRecording() {
      isRecording = true;
    },
    async stopRecording() {
      if (!isRecording) {
        throw new Error('stopRecording was called before startRecording');
      }
      isRecording = false;
      return encodeFixtureLabel('lunch');
    },
  };
}

/** Picks a 2400 × 3200 photo of the fixture `supermarket`. */
export function createFakePhotoPicker(): PhotoPicker & { crops: PixelCrop[] } {
  const crops: PixelCrop[] = [];
  return {
    crops,
    pickPhoto: async source => ({ uri: `file:///${source}.jpg`, width: 2400, height: 3200 }),
    async cropPhoto(_photo, crop) {
      crops.push(crop);
      return encodeFixtureLabel('supermarket');
    },
  };
}
