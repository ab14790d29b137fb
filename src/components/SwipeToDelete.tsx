import { type ReactNode, useLayoutEffect, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from './Icon';
import { useStyles } from './SwipeToDelete.styles';

interface SwipeToDeleteProps {
  /** Identifies the row's record. A recycled row closes when it changes. */
  itemId: string;
  /** Resolves to false when the row remains, which closes it again. */
  onDelete(): Promise<boolean>;
  /** The release of a swipe can also press the row, so its press handler checks `isSwiping`. */
  children(isSwiping: () => boolean): ReactNode;
}

const DELETE_THRESHOLD = 96;

/** Is transparent at rest, where its color would show around the row's rounded corners. */
function DeleteAction({ progress }: { progress: SharedValue<number> }) {
  const styles = useStyles();
  const visibility = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }));
  return (
    <Animated.View style={[styles.action, visibility]}>
      <Icon name="trash-can-outline" size="lg" color="onPrimary" />
    </Animated.View>
  );
}

/** Deletes on a swipe to the left. The row must offer the same as an accessibility action. */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  useLayoutEffect(() => {
    if (isSwiping.current) {
      isSwiping.current = false;
      swipeable.current?.reset();
    }
  }, [itemId]);

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_THRESHOLD}
      childrenContainerStyle={styles.row}
      renderRightActions={progress => <DeleteAction progress={progress} />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableWillOpen={async () => (await onDelete()) || swipeable.current?.close()}
    >
      {children(() => isSwiping.current)}
    </Swipeable>
  );
}
