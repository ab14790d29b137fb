import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAccountOverview } from '../../hooks/balances';
import type { ScreenProps } from '../../navigation/routes';
import { TransactionList } from '../shared/TransactionList';
import { AccountSummary } from './components/AccountSummary';

export function AccountDetailScreen({ navigation, route }: ScreenProps<'AccountDetail'>) {
  const { accountId } = route.params;
  const { t } = useTranslation();
  const query = useAccountOverview();
  const value = query.data?.values.find(({ account }) => account.id === accountId);

  if (query.error || !query.data || !value) {
    return (
      <Screen title={t('common.account')}>
        <QueryView query={query} skeleton={<Skeleton hasHeadline />}>
          {() => <EmptyState icon="wallet-outline" message={t('errors.recordNotFound')} />}
        </QueryView>
      </Screen>
    );
  }
  return (
    <Screen
      title={value.account.name}
      isScrollable={false}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('accounts.detail.edit')}
          onPress={() => navigation.navigate('AccountEditor', { accountId })}
        />
      }
    >
      <TransactionList
        filter={{ accountId }}
        header={<AccountSummary value={value} baseCurrency={query.data.baseCurrency} />}
        emptyState={
          <EmptyState icon="swap-vertical" message={t('accounts.detail.noTransactions')} />
        }
      />
    </Screen>
  );
}
