import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import {
  type AccountSection,
  toAccountPositions,
  toLayoutItems,
} from '../../../domain/accountLayout';
import { useSaveAccountPositions } from '../../../hooks/accounts';
import { describeAccount } from '../../shared/describeAccount';
import { useStyles } from './AccountOrderList.styles';
import { ReorderableList } from './ReorderableList';

function GroupHeading({ name }: { name: string }) {
  return (
    <View style={useStyles().heading}>
      <Text role="heading" variant="label" color="muted" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

export function AccountOrderList({ sections }: { sections: readonly AccountSection[] }) {
  const { t } = useTranslation();
  const saving = useSaveAccountPositions();
  if (sections.every(section => section.accounts.length === 0)) {
    return <EmptyState icon="wallet-outline" message={t('accounts.empty')} />;
  }
  return (
    <ReorderableList
      items={toLayoutItems(sections)}
      getName={item => (item.account ?? item.group).name}
      renderRow={({ group, account }, handle) =>
        group ? (
          <GroupHeading name={group.name} />
        ) : (
          <Card>
            <ListRow {...describeAccount(t, account)} trailing={handle} />
          </Card>
        )
      }
      onReorder={items => saving.mutateAsync(toAccountPositions(items))}
    >
      <Text variant="detail" color="muted">
        {t('accounts.order.accountsHint')}
      </Text>
      {sections.length > 1 && <GroupHeading name={t('accounts.noGroup')} />}
    </ReorderableList>
  );
}
