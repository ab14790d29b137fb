import type { PixelCrop, Size } from '../domain/ai/crop';

export type PhotoSource = 'camera' | 'library';

/** `width` and `height` are in pixels. */
export interface Photo extends Size {
  uri: string;
}

export interface PhotoPicker {
  /** Returns null when the user cancels. The source `camera` needs the camera permission. */
  pickPhoto(source: PhotoSource): Promise<Photo | null>;
  /** Returns a JPEG. */
  cropPhoto(photo: Photo, crop: PixelCrop): Promise<Uint8Array>;
}
