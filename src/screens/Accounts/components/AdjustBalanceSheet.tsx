import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice, Notice } from '../../../components/Notice';
import { useUndoToast } from '../../../components/ToastProvider';
import { applyBalanceSign, createAdjustmentFormSchema } from '../../../domain/accountForm';
import type { AccountValue } from '../../../domain/netWorth';
import { useAdjustBalance } from '../../../hooks/accounts';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { BalanceField } from '../../shared/BalanceField';

interface AdjustBalanceSheetProps {
  value: AccountValue;
  onDismiss(): void;
}

function AdjustmentForm({ value, onDismiss }: AdjustBalanceSheetProps) {
  const { account, balance, holdings } = value;
  const { t, formatter } = useTranslator();
  const offerUndo = useUndoToast();
  const adjustment = useAdjustBalance();
  const form = useForm({
    resolver: zodResolver(createAdjustmentFormSchema(account, formatter.decimalSeparator)),
    defaultValues: {
      balance: formatter.formatForInput(applyBalanceSign(balance.amount, account.kind)),
    },
  });

  function finishAdjustment(): void {
    onDismiss();
    offerUndo(t('accounts.adjustment.done'), () =>
      adjustment.mutateAsync({ accountId: account.id, balance: balance.amount }),
    );
  }

  return (
    <>
      {holdings && <Notice message={t('accounts.adjustment.excludesHoldings')} />}
      {balance.unconvertedCount > 0 && (
        <Notice
          tone="warning"
          message={t('accounts.adjustment.unconverted', { count: balance.unconvertedCount })}
        />
      )}
      <BalanceField
        control={form.control}
        name="balance"
        kind={account.kind}
        currency={account.currency}
        hint={t(`accounts.adjustment.${account.kind === 'credit_card' ? 'owedHint' : 'hint'}`)}
      />
      <ErrorNotice error={adjustment.error} />
      <Button
        label={t('common.save')}
        isLoading={adjustment.isPending}
        onPress={form.handleSubmit(output =>
          adjustment.mutate({ accountId: account.id, ...output }, { onSuccess: finishAdjustment }),
        )}
      />
    </>
  );
}

export function AdjustBalanceSheet(props: AdjustBalanceSheetProps) {
  const { t } = useTranslator();
  return (
    <BottomSheet title={t('accounts.adjustment.title')} onDismiss={props.onDismiss}>
      <AdjustmentForm {...props} />
    </BottomSheet>
  );
}
