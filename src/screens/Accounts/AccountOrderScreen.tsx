import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { listAccountSections } from '../../domain/accountLayout';
import type { AccountGroup } from '../../domain/records/account';
import { useAccountsAndGroups } from '../../hooks/accounts';
import { AccountOrderList } from './components/AccountOrderList';
import { GroupOrderList } from './components/GroupOrderList';
import { GroupSheet } from './components/GroupSheet';

export function AccountOrderScreen() {
  const { t } = useTranslation();
  const query = useAccountsAndGroups();
  const [listName, setListName] = useState<'accounts' | 'groups'>('accounts');
  const [groupSheet, setGroupSheet] = useState<{ group?: AccountGroup } | null>(null);
  return (
    <Screen
      title={t('accounts.order.title')}
      isScrollable={false}
      hasFooterPanel
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('accounts.groups.add')}
          onPress={() => setGroupSheet({})}
        />
      }
    >
      <Stack isInset>
        <SegmentedControl
          label={t('accounts.order.title')}
          options={[
            { value: 'accounts', label: t('accounts.title') },
            { value: 'groups', label: t('accounts.order.groups') },
          ]}
          value={listName}
          onChange={value => setListName(value)}
        />
      </Stack>
      <QueryView
        query={query}
        skeleton={
          <Stack isInset>
            <Skeleton />
          </Stack>
        }
      >
        {({ accounts, groups }) => {
          const sections = listAccountSections(accounts, groups);
          return listName === 'accounts' ? (
            <AccountOrderList sections={sections} />
          ) : (
            <GroupOrderList sections={sections} onEdit={group => setGroupSheet({ group })} />
          );
        }}
      </QueryView>
      {groupSheet && <GroupSheet {...groupSheet} onDismiss={() => setGroupSheet(null)} />}
    </Screen>
  );
}
