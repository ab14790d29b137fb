import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAccountsAndGroups } from '../../hooks/accounts';
import { useAccountOverview } from '../../hooks/balances';
import type { ScreenProps } from '../../navigation/routes';
import { AccountSections } from './components/AccountSections';
import { NetWorthSummary } from './components/NetWorthSummary';

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>) {
  const { t } = useTranslation();
  const overviewQuery = useAccountOverview();
  const groupsQuery = useAccountsAndGroups();
  const addAction = {
    label: t('accounts.add'),
    onPress: () => navigation.navigate('AccountEditor'),
  };
  return (
    <Screen
      title={t('accounts.title')}
      kind="tab"
      actions={
        <>
          <IconButton
            icon="playlist-edit"
            label={t('accounts.order.title')}
            onPress={() => navigation.navigate('AccountOrder')}
          />
          <IconButton icon="plus" {...addAction} />
        </>
      }
    >
      <QueryView query={overviewQuery} skeleton={<Skeleton hasHeadline />}>
        {overview =>
          overview.values.length === 0 ? (
            <EmptyState icon="wallet-outline" message={t('accounts.empty')} action={addAction} />
          ) : (
            <>
              <NetWorthSummary overview={overview} />
              <QueryView query={groupsQuery}>
                {({ groups }) => <AccountSections overview={overview} groups={groups} />}
              </QueryView>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
