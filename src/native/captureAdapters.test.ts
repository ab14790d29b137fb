import * as fileSystem from '@dr.pogodin/react-native-fs';
import ImageEditor from '@react-native-community/image-editor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Sound } from 'react-native-nitro-sound';
import { setItem } from 'react-native-sensitive-info';
import { FULL_CROP_AREA, toPixelCrop } from '../domain/ai/crop';
import { audioRecorder } from './audioRecorder';
import { keychain } from './keychain';
import { mediaStore } from './mediaStore';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  exists: jest.fn(async () => false),
  mkdir: jest.fn(),
  readFile: jest.fn(async () => 'AQID'),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(async () => ({ path: '/caches/cropped.jpg' })),
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}));
jest.mock('react-native-sensitive-info', () => ({ setItem: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('put writes base64 into a directory that it creates', async () => {
  await mediaStore.put('user/photo.jpg', Uint8Array.of(1, 2, 3));

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/media/user');
  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/documents/media/user/photo.jpg',
    'AQID',
    'base64',
  );
});

test('get returns null for a missing file', async () => {
  expect(await mediaStore.get('user/missing.jpg')).toBeNull();
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('a metering value of %i dB is level %d', async (currentMetering, expectedLevel) => {
  const onLevel = jest.fn();
  await audioRecorder.startRecording(onLevel);

  jest
    .mocked(Sound.addRecordBackListener)
    .mock.lastCall?.[0]({ currentPosition: 0, currentMetering });

  expect(onLevel).toHaveBeenCalledWith(expectedLevel);
});

test('stopRecording returns the clip and deletes its temporary file', async () => {
  expect([...(await audioRecorder.stopRecording())]).toEqual([1, 2, 3]);
  expect(fileSystem.unlink).toHaveBeenCalledWith('/caches/recording.m4a');
});

test('a cancelled picker returns null', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await photoPicker.pickPhoto('library')).toBeNull();
});

test('a picked photo stays below twice the output size', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

  await photoPicker.pickPhoto('camera');

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 3199, maxHeight: 3199 }),
  );
});

test('a device without a camera rejects with cameraUnavailable', async () => {
  jest.mocked(launchCamera).mockResolvedValue({ errorCode: 'camera_unavailable' });

  await expect(photoPicker.pickPhoto('camera')).rejects.toMatchObject({
    code: 'cameraUnavailable',
  });
});

test('cropPhoto requests a JPEG of the output size', async () => {
  const photo = { uri: 'file:///photo.png', width: 2400, height: 3200 };

  await photoPicker.cropPhoto(photo, toPixelCrop(FULL_CROP_AREA, photo));

  expect(ImageEditor.cropImage).toHaveBeenCalledWith(
    photo.uri,
    expect.objectContaining({ format: 'jpeg', displaySize: { width: 1200, height: 1600 } }),
  );
});

test('a secret is stored without a biometric prompt and outside iCloud Keychain', async () => {
  await keychain.setSecret('name', 'value');

  expect(setItem).toHaveBeenCalledWith(
    'name',
    'value',
    expect.objectContaining({ accessControl: 'none', iosSynchronizable: false }),
  );
});
