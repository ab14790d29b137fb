import { useNavigation } from '@react-navigation/native';
import { ACCOUNT_APPEARANCES } from '../../../components/appearance';
import { ListRow } from '../../../components/ListRow';
import { getAbsoluteAmount, getAmountSign } from '../../../domain/money';
import type { AccountValue } from '../../../domain/netWorth';
import type { Translator } from '../../../i18n/translator';
import { useTranslator } from '../../../i18n/TranslatorProvider';

interface AccountRowProps {
  value: AccountValue;
  baseCurrency: string;
}

/** A credit card's amounts have no sign; the line below says "owed" or "in credit". */
function describeValue({ t, formatter }: Translator, { value, baseCurrency }: AccountRowProps) {
  const { account, total, baseTotal } = value;
  const sign = getAmountSign(total.amount);
  const isForeign = account.currency !== baseCurrency;
  const isConverted = baseTotal.omittedCurrencies.length === 0;
  if (account.kind === 'credit_card') {
    const direction = sign > 0 ? 'inCredit' : 'owed';
    const amount = formatter.formatMoney(getAbsoluteAmount(baseTotal.amount), baseCurrency);
    return {
      value: formatter.formatAmount(getAbsoluteAmount(total.amount)),
      valueDetail:
        isForeign && isConverted
          ? t(`accounts.${direction}Converted`, { amount })
          : t(`accounts.${direction}`),
    };
  }
  const baseValue = isForeign ? formatter.formatMoney(baseTotal.amount, baseCurrency) : undefined;
  return {
    value: formatter.formatAmount(total.amount),
    valueDetail: isConverted ? baseValue : t('common.notConverted'),
  };
}

export function AccountRow(props: AccountRowProps) {
  const translator = useTranslator();
  const navigation = useNavigation();
  const { t } = translator;
  const { account, balance } = props.value;
  const hasUnconverted = balance.unconvertedCount > 0;
  const description = hasUnconverted
    ? t('accounts.leftOut', { count: balance.unconvertedCount })
    : t(`common.accountKinds.${account.kind}`);
  return (
    <ListRow
      title={account.name}
      subtitle={`${description} · ${account.currency}`}
      subtitleColor={hasUnconverted ? 'warning' : 'muted'}
      appearance={ACCOUNT_APPEARANCES[account.kind]}
      {...describeValue(translator, props)}
      onPress={() => navigation.navigate('AccountDetail', { accountId: account.id })}
      onLongPress={() => navigation.navigate('AccountOrder')}
    />
  );
}
