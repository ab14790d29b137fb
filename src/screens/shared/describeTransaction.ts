import { getCategoryAppearance, TRANSFER_APPEARANCE } from '../../components/appearance';
import type { ListRowProps } from '../../components/ListRow';
import type { Ledger } from '../../domain/ledgers/ledger';
import { negateAmount } from '../../domain/money';
import type { Account } from '../../domain/records/account';
import type { Category } from '../../domain/records/category';
import type { TransactionSummary } from '../../domain/transactionList';
import { markEstimate } from '../../i18n/messages';
import type { Translator } from '../../i18n/translator';

export interface RowContext {
  translator: Translator;
  baseCurrency: string;
  accountById: Map<string, Account>;
  categoryById: Map<string, Category>;
  ledgerById: Map<string, Ledger>;
}

function describeTransfer(
  transfer: TransactionSummary,
  { translator, baseCurrency, accountById }: RowContext,
): ListRowProps {
  const { t, formatter } = translator;
  const { amount, currency, toAmount } = transfer;
  const toAccount = accountById.get(transfer.toAccountId ?? '');
  return {
    appearance: TRANSFER_APPEARANCE,
    title: transfer.note ?? t('transactions.types.transfer'),
    subtitle: `${accountById.get(transfer.accountId)?.name ?? ''} → ${toAccount?.name ?? ''}`,
    value:
      currency === baseCurrency
        ? formatter.formatAmount(amount)
        : formatter.formatMoney(amount, currency),
    valueColor: 'muted',
    valueDetail:
      toAmount && toAccount && toAccount.currency !== currency
        ? formatter.formatMoney(toAmount, toAccount.currency)
        : undefined,
  };
}

function describeAmount(
  transaction: TransactionSummary,
  { translator, baseCurrency }: RowContext,
): Partial<ListRowProps> {
  const { t, formatter } = translator;
  const { amount, currency, baseAmount } = transaction;
  const isInflow = transaction.type === 'income' || transaction.isRefund;
  const applySign = (magnitude: string) => (isInflow ? magnitude : negateAmount(magnitude));
  const valueColor = isInflow ? 'positive' : 'text';
  if (baseAmount === null) {
    return {
      value: formatter.formatMoney(applySign(amount), currency, { isSigned: true }),
      valueColor,
      valueDetail: t('common.notConverted'),
      valueDetailColor: 'warning',
    };
  }
  const isForeign = currency !== baseCurrency;
  const isFinal = !isForeign || transaction.rateStatus !== 'pending';
  return {
    value: markEstimate(formatter.formatAmount(applySign(baseAmount), { isSigned: true }), isFinal),
    valueColor,
    valueDetail: isForeign ? formatter.formatMoney(amount, currency) : undefined,
  };
}

/** Returns the texts and the icon of a transaction's row. */
export function describeTransaction(
  transaction: TransactionSummary,
  context: RowContext,
): ListRowProps {
  if (transaction.type === 'transfer') {
    return describeTransfer(transaction, context);
  }
  const { t } = context.translator;
  const category = context.categoryById.get(transaction.categoryId ?? '');
  const ledger = context.ledgerById.get(transaction.ledgerId ?? '');
  const typeLabel = t(`transactions.types.${transaction.type}`);
  const ownTitle = transaction.merchant ?? transaction.note;
  const subtitleParts = [
    transaction.isRefund && t('transactions.refund'),
    ownTitle !== null && category?.name,
    ledger
      ? t('ledgers.sharedIn', { name: ledger.name })
      : context.accountById.get(transaction.accountId)?.name,
  ];
  return {
    appearance: getCategoryAppearance(category),
    title: ownTitle ?? category?.name ?? typeLabel,
    subtitle: subtitleParts.filter(Boolean).join(' · '),
    ...describeAmount(transaction, context),
  };
}
