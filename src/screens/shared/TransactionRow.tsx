import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import type { TransactionSummary } from '../../domain/transactionList';
import { describeTransaction, type RowContext } from './describeTransaction';

interface TransactionRowProps extends TransactionSummary {
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
  context: RowContext;
  onDelete(id: string): Promise<boolean>;
}

/** The transaction's fields are separate props, so a reloaded list renders only changed rows. */
export const TransactionRow = memo(
  ({ isFirstOfDay, isLastOfDay, context, onDelete, ...transaction }: TransactionRowProps) => {
    const navigation = useNavigation();
    const { id } = transaction;
    return (
      <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <SwipeToDelete itemId={id} onDelete={() => onDelete(id)}>
          {isSwiping => (
            <ListRow
              {...describeTransaction(transaction, context)}
              accessibilityActions={[
                { name: 'delete', label: context.translator.t('common.delete') },
              ]}
              onAccessibilityAction={() => onDelete(id)}
              onPress={() =>
                isSwiping() || navigation.navigate('TransactionEditor', { transactionId: id })
              }
            />
          )}
        </SwipeToDelete>
      </CardSegment>
    );
  },
);
