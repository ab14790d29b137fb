import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useStyles } from './ScreenList.styles';

/** A virtualized list with the screen's padding, for a `Screen` with `isScrollable={false}`. */
export function ScreenList<Item>(props: FlashListProps<Item>) {
  const styles = useStyles();
  return (
    <FlashList
      // A new first row must come into view instead of keeping the previous rows in position.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}
