import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { Notice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { useErrorToast } from '../../../components/ToastProvider';
import { getAmountSign, negateAmount } from '../../../domain/money';
import type { AccountValue } from '../../../domain/netWorth';
import { useSetAccountArchived } from '../../../hooks/accounts';
import { useBalanceSeries } from '../../../hooks/balances';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { AccountHoldings } from '../../Invest/components/AccountHoldings';
import { useStyles } from './AccountSummary.styles';
import { AdjustBalanceSheet } from './AdjustBalanceSheet';
import { BalanceChart } from './BalanceChart';
import { OmissionNotice } from './OmissionNotice';

interface AccountSummaryProps {
  value: AccountValue;
  baseCurrency: string;
}

function AccountHeadline({ value, baseCurrency }: AccountSummaryProps) {
  const { t, formatter } = useTranslator();
  const { account, balance, holdings, total, baseTotal } = value;
  const isOwed = account.kind === 'credit_card' && getAmountSign(total.amount) <= 0;
  const toShownAmount = (amount: string) => (isOwed ? negateAmount(amount) : amount);
  const label = holdings ? t('accounts.detail.totalValue') : t('accounts.detail.balance');
  return (
    <>
      <HeadlineAmount
        label={isOwed ? t('accounts.detail.owed') : label}
        amount={toShownAmount(total.amount)}
        currency={account.currency}
      />
      {account.currency !== baseCurrency && (
        <Text variant="detail" color="muted">
          {baseTotal.omittedCurrencies.length > 0
            ? t('common.notConverted')
            : t('accounts.detail.converted', {
                amount: formatter.formatMoney(toShownAmount(baseTotal.amount), baseCurrency),
              })}
        </Text>
      )}
      {holdings && (
        <StatRow
          stats={[
            { label: t('accounts.detail.cash'), value: formatter.formatAmount(balance.amount) },
            {
              label: t('accounts.detail.holdings'),
              value: formatter.formatAmount(holdings.amount),
            },
          ]}
        />
      )}
    </>
  );
}

/** The part of the account detail above the transactions. */
export function AccountSummary(props: AccountSummaryProps) {
  const { account, balance, holdings, total } = props.value;
  const styles = useStyles();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const archival = useSetAccountArchived();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const seriesLabel = holdings ? t('accounts.detail.cashSeries') : t('accounts.detail.series');
  const draft = { accountId: account.id, currency: account.currency };
  return (
    <Stack gap="sm">
      {account.archived && (
        <Notice
          icon="archive-outline"
          message={t('accounts.detail.isArchived')}
          action={{
            label: t('accounts.detail.unarchive'),
            onPress: () =>
              archival.mutateAsync({ accountId: account.id, archived: false }).catch(showError),
          }}
        />
      )}
      <AccountHeadline {...props} />
      <OmissionNotice
        unconvertedCount={balance.unconvertedCount}
        omittedCurrencies={total.omittedCurrencies}
      />
      {holdings && (
        <Text variant="caption" color="muted">
          {seriesLabel}
        </Text>
      )}
      <BalanceChart
        label={seriesLabel}
        currency={account.currency}
        query={useBalanceSeries(account.id)}
      />
      <View style={styles.actions}>
        <View style={styles.action}>
          <Button
            variant="outline"
            label={t('accounts.adjustment.title')}
            onPress={() => setIsAdjusting(true)}
          />
        </View>
        {!account.archived && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              label={t('accounts.detail.addTransaction')}
              onPress={() => navigation.navigate('TransactionEditor', { draft })}
            />
          </View>
        )}
      </View>
      {holdings && (
        <View style={styles.holdings}>
          <AccountHoldings accountId={account.id} />
        </View>
      )}
      {isAdjusting && (
        <AdjustBalanceSheet value={props.value} onDismiss={() => setIsAdjusting(false)} />
      )}
    </Stack>
  );
}
