import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Icon } from '../../../components/Icon';
import { useErrorToast } from '../../../components/ToastProvider';
import { moveItem } from '../../../domain/sortOrder';
import { useTheme } from '../../../theme/useTheme';
import { useStyles } from './ReorderableList.styles';

const ACTIVE_ITEM_SCALE = 1.02;

interface DragHandleProps {
  name: string;
  index: number;
  rowCount: number;
  onMove(offset: number): void;
}

/** Screen readers move the row with the handle's actions instead of dragging it. */
function DragHandle({ name, index, rowCount, onMove }: DragHandleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={t('accounts.order.handle', { name })}
        accessibilityHint={t('accounts.order.position', { position: index + 1, rowCount })}
        accessibilityActions={[
          { name: 'moveUp', label: t('accounts.order.moveUp') },
          { name: 'moveDown', label: t('accounts.order.moveDown') },
        ]}
        style={styles.handle}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
      >
        <Icon name="drag-horizontal-variant" size="lg" />
      </View>
    </Sortable.Handle>
  );
}

interface ReorderableListProps<Item> {
  items: Item[];
  getName(item: Item): string;
  /** A row that leaves out `handle` cannot be dragged; other rows can pass it. */
  renderRow(item: Item, handle: ReactNode): ReactElement;
  onReorder(items: Item[]): Promise<void>;
}

/** Scrolls itself, also during a drag. `children` appear above the rows. */
export function ReorderableList<Item extends { id: string }>(
  props: PropsWithChildren<ReorderableListProps<Item>>,
) {
  const { items, getName, renderRow, onReorder } = props;
  const styles = useStyles();
  const { spacing } = useTheme();
  const scrollableRef = useAnimatedRef<Animated.ScrollView>();
  const showError = useErrorToast();
  // A new key remounts the grid, which otherwise keeps an order that was not saved.
  const [failureCount, setFailureCount] = useState(0);

  function saveOrder(orderedItems: Item[]): void {
    onReorder(orderedItems).catch(error => {
      showError(error);
      setFailureCount(count => count + 1);
    });
  }

  return (
    <Animated.ScrollView ref={scrollableRef} contentContainerStyle={styles.content}>
      {props.children}
      <Sortable.Grid
        key={failureCount}
        customHandle
        data={items}
        rowGap={spacing.sm}
        overDrag="vertical"
        dragActivationDelay={0}
        enableActiveItemSnap={false}
        activeItemScale={ACTIVE_ITEM_SCALE}
        inactiveItemOpacity={1}
        scrollableRef={scrollableRef}
        renderItem={({ item, index }) =>
          renderRow(
            item,
            <DragHandle
              name={getName(item)}
              index={index}
              rowCount={items.length}
              onMove={offset => saveOrder(moveItem(items, index, offset))}
            />,
          )
        }
        onDragEnd={({ data }) => saveOrder(data)}
      />
    </Animated.ScrollView>
  );
}
