import fc from 'fast-check';
import { FULL_CROP_AREA, moveCorner, toPixelCrop } from './crop';

const TOP_LEFT = { horizontalEdge: 'left', verticalEdge: 'top' } as const;

test('a large photo is scaled to 1600 px on its long edge', () => {
  expect(toPixelCrop(FULL_CROP_AREA, { width: 3000, height: 4000 }).outputSize).toEqual({
    width: 1200,
    height: 1600,
  });
});

test('a small crop is not scaled up', () => {
  const area = { left: 0.25, top: 0.5, right: 0.75, bottom: 1 };

  expect(toPixelCrop(area, { width: 1000, height: 2000 })).toEqual({
    offset: { x: 250, y: 1000 },
    size: { width: 500, height: 1000 },
    outputSize: { width: 500, height: 1000 },
  });
});

test('moving a corner changes only its two edges', () => {
  expect(moveCorner(FULL_CROP_AREA, TOP_LEFT, 0.25, 0.5)).toEqual({
    left: 0.25,
    top: 0.5,
    right: 1,
    bottom: 1,
  });
});

test('any drag gives a non-empty crop inside the photo', () => {
  const delta = fc.double({ min: -2, max: 2, noNaN: true });
  const edgeLength = fc.integer({ min: 1, max: 12_000 });
  fc.assert(
    fc.property(delta, delta, edgeLength, edgeLength, (deltaX, deltaY, width, height) => {
      const area = moveCorner(FULL_CROP_AREA, TOP_LEFT, deltaX, deltaY);

      const { offset, size } = toPixelCrop(area, { width, height });

      expect(Math.min(offset.x, offset.y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(size.width, size.height)).toBeGreaterThan(0);
      expect([offset.x + size.width, offset.y + size.height]).toEqual([width, height]);
    }),
    { seed: 1 },
  );
});
