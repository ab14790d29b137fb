import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { AccountSection } from '../../../domain/accountLayout';
import type { AccountGroup } from '../../../domain/records/account';
import { useSaveGroupOrder } from '../../../hooks/accounts';
import { ReorderableList } from './ReorderableList';

interface GroupOrderListProps {
  sections: readonly AccountSection[];
  onEdit(group: AccountGroup): void;
}

export function GroupOrderList({ sections, onEdit }: GroupOrderListProps) {
  const { t } = useTranslation();
  const saving = useSaveGroupOrder();
  const items = sections.flatMap(({ group, accounts }) =>
    group ? [{ ...group, accountCount: accounts.length }] : [],
  );
  if (items.length === 0) {
    return <EmptyState icon="folder-outline" message={t('accounts.groups.empty')} />;
  }
  return (
    <ReorderableList
      items={items}
      getName={group => group.name}
      renderRow={(group, handle) => (
        <Card>
          <ListRow
            title={group.name}
            subtitle={t('accounts.groups.accountCount', { count: group.accountCount })}
            appearance={{ icon: 'folder-outline', accent: 'indigo' }}
            trailing={handle}
            onPress={() => onEdit(group)}
          />
        </Card>
      )}
      onReorder={groups => saving.mutateAsync(groups.map(({ id }) => id))}
    >
      <Text variant="detail" color="muted">
        {t('accounts.order.groupsHint')}
      </Text>
    </ReorderableList>
  );
}
