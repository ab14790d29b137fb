import ImageEditor from '@react-native-community/image-editor';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { MAX_PHOTO_EDGE_PX } from '../domain/ai/limits';
import { AppError } from '../domain/errors';
import type { PhotoPicker } from '../platform/PhotoPicker';
import { consumeTemporaryFile } from './mediaStore';

/**
 * Bounds memory use and leaves a half-size crop its resolution. From twice the output size,
 * image-editor subsamples on Android and can round the crop to outside the bitmap, which throws.
 */
const MAX_PICKED_EDGE_PX = 2 * MAX_PHOTO_EDGE_PX - 1;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PICKED_EDGE_PX,
  maxHeight: MAX_PICKED_EDGE_PX,
  assetRepresentationMode: 'compatible',
} as const;

const JPEG_QUALITY = 0.8;

export const photoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { didCancel, errorCode, assets } = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    const { uri, width, height } = assets?.[0] ?? {};
    if (!uri || !width || !height) {
      throw new AppError(
        errorCode === 'camera_unavailable' ? 'cameraUnavailable' : 'photoUnreadable',
        `The ${source} returned no photo; errorCode: ${errorCode}`,
      );
    }
    return { uri, width, height };
  },
  async cropPhoto({ uri }, { offset, size, outputSize }) {
    const { path } = await ImageEditor.cropImage(uri, {
      offset,
      size,
      displaySize: outputSize,
      format: 'jpeg',
      quality: JPEG_QUALITY,
    }).catch(error => {
      throw new AppError('photoUnreadable', 'ImageEditor.cropImage failed', error);
    });
    return consumeTemporaryFile(path);
  },
};
