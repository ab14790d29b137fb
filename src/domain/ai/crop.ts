import { MAX_PHOTO_EDGE_PX } from './limits';

export interface Size {
  width: number;
  height: number;
}

/** Each edge is a fraction of the photo's width or height, from 0 to 1. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  horizontalEdge: 'left' | 'right';
  verticalEdge: 'top' | 'bottom';
}

export interface PixelCrop {
  offset: { x: number; y: number };
  size: Size;
  outputSize: Size;
}

export const FULL_CROP_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_CROP_FRACTION = 0.15;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** `deltaX` and `deltaY` are fractions. The area stays inside the photo and keeps a minimum size. */
export function moveCorner(
  area: CropArea,
  corner: Corner,
  deltaX: number,
  deltaY: number,
): CropArea {
  const { horizontalEdge, verticalEdge } = corner;
  const movedArea = {
    left: clampValue(area.left + deltaX, 0, area.right - MIN_CROP_FRACTION),
    right: clampValue(area.right + deltaX, area.left + MIN_CROP_FRACTION, 1),
    top: clampValue(area.top + deltaY, 0, area.bottom - MIN_CROP_FRACTION),
    bottom: clampValue(area.bottom + deltaY, area.top + MIN_CROP_FRACTION, 1),
  };
  return {
    ...area,
    [horizontalEdge]: movedArea[horizontalEdge],
    [verticalEdge]: movedArea[verticalEdge],
  };
}

/** Returns the largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** The output is scaled down to `MAX_PHOTO_EDGE_PX` on its long edge, and never scaled up. */
export function toPixelCrop(area: CropArea, photoSize: Size): PixelCrop {
  const x = Math.floor(area.left * photoSize.width);
  const y = Math.floor(area.top * photoSize.height);
  const size = {
    width: Math.ceil(area.right * photoSize.width) - x,
    height: Math.ceil(area.bottom * photoSize.height) - y,
  };
  const longEdge = Math.min(MAX_PHOTO_EDGE_PX, Math.max(size.width, size.height));
  return {
    offset: { x, y },
    size,
    outputSize: fitSize(size, { width: longEdge, height: longEdge }),
  };
}
