import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Image, View } from 'react-native';
import {
  type Corner,
  type CropArea,
  fitSize,
  moveCorner,
  type Size,
} from '../../../domain/ai/crop';
import type { Photo } from '../../../platform/PhotoPicker';
import { useStyles } from './CropEditor.styles';

interface CropEditorProps {
  photo: Photo;
  area: CropArea;
  onChange(area: CropArea): void;
}

interface CornerHandleProps extends Omit<CropEditorProps, 'photo'> {
  corner: Corner;
  /** The displayed size of the photo. */
  size: Size;
}

const CORNERS: Corner[] = [
  { verticalEdge: 'top', horizontalEdge: 'left' },
  { verticalEdge: 'top', horizontalEdge: 'right' },
  { verticalEdge: 'bottom', horizontalEdge: 'left' },
  { verticalEdge: 'bottom', horizontalEdge: 'right' },
];

const ACCESSIBILITY_STEP = 0.05;

function CornerHandle({ corner, size, area, onChange }: CornerHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { horizontalEdge, verticalEdge } = corner;
  const dragStartRef = useRef({ pageX: 0, pageY: 0, area });

  function startDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    dragStartRef.current = { pageX, pageY, area };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const start = dragStartRef.current;
    onChange(
      moveCorner(
        start.area,
        corner,
        (pageX - start.pageX) / size.width,
        (pageY - start.pageY) / size.height,
      ),
    );
  }

  function moveInward(fraction: number): void {
    const deltaX = horizontalEdge === 'left' ? fraction : -fraction;
    onChange(moveCorner(area, corner, deltaX, verticalEdge === 'top' ? fraction : -fraction));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t(`capture.crop.corners.${verticalEdge}.${horizontalEdge}`)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * (horizontalEdge === 'left' ? area.left : 1 - area.right))}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        moveInward(
          nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP,
        )
      }
      style={[
        styles.handle,
        { left: area[horizontalEdge] * size.width, top: area[verticalEdge] * size.height },
      ]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <View style={styles.handleDot} />
    </View>
  );
}

/** Shows `photo` at the largest size that fits, with a draggable handle at each corner of `area`. */
export function CropEditor({ photo, area, onChange }: CropEditorProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [bounds, setBounds] = useState<Size>({ width: 0, height: 0 });
  const size = fitSize(photo, bounds);
  const overlayWidths = {
    borderLeftWidth: area.left * size.width,
    borderRightWidth: (1 - area.right) * size.width,
    borderTopWidth: area.top * size.height,
    borderBottomWidth: (1 - area.bottom) * size.height,
  };
  return (
    <View style={styles.container} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <View style={styles.center}>
        <View style={size}>
          <Image
            accessible
            accessibilityLabel={t('capture.photo.title')}
            source={{ uri: photo.uri }}
            style={size}
          />
          <View style={[styles.overlay, overlayWidths]}>
            <View style={styles.frame} />
          </View>
          {CORNERS.map((corner, cornerIndex) => (
            <CornerHandle
              key={cornerIndex}
              corner={corner}
              size={size}
              area={area}
              onChange={onChange}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
