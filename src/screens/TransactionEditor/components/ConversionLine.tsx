import { useState } from 'react';
import { FieldError } from '../../../components/FieldFrame';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Conversion } from '../../../domain/rates';
import { useProfile } from '../../../hooks/appContext';
import { markEstimate } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { TransactionForm } from '../viewmodel/useTransactionForm';
import { useStyles } from './ConversionLine.styles';
import { ConversionSheet } from './ConversionSheet';

/** The amount's value in the other currencies involved, with the way to correct it. */
export function ConversionLine({ transactionForm }: { transactionForm: TransactionForm }) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { values, preview, account, toAccount, form } = transactionForm;
  const isTransfer = values.type === 'transfer';

  function describeConversion(conversion: Conversion | null, currency: string): string {
    if (conversion === null) {
      return t('common.notConverted');
    }
    const money = markEstimate(
      formatter.formatMoney(conversion.amount, currency),
      conversion.isFinal,
    );
    if (conversion.rateDate !== null) {
      return t('editor.conversion.marketRate', {
        money,
        date: formatter.formatDate(conversion.rateDate, 'dayMonth'),
      });
    }
    if (isTransfer) {
      return t('editor.conversion.received', { money });
    }
    const isCharged = values.chargedAmount !== null && currency === account?.currency;
    return isCharged
      ? t('editor.conversion.charged', { money })
      : t('editor.conversion.typedRate', { money });
  }

  const conversionByCurrency = new Map<string | undefined, Conversion | null | undefined>(
    isTransfer
      ? [[toAccount?.currency, preview?.received]]
      : [
          [baseCurrency, preview?.base],
          [account?.currency, preview?.account],
        ],
  );
  const lines = [...conversionByCurrency].flatMap(([currency, conversion]) =>
    currency === undefined || currency === values.currency || conversion === undefined
      ? []
      : [describeConversion(conversion, currency)],
  );
  if (lines.length === 0) {
    return null;
  }

  return (
    <>
      <Touchable
        aria-label={[...lines, t('editor.conversion.edit')].join(', ')}
        style={styles.line}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="detail" color="muted" align="center">
          {`${lines.join('\n')}  `}
          <Text variant="label" color="primary">
            {t('common.edit')}
          </Text>
        </Text>
      </Touchable>
      <FieldError
        align="center"
        message={form.formState.errors.toAmount && t('editor.conversion.receivedRequired')}
      />
      {isSheetOpen && (
        <ConversionSheet
          transactionForm={transactionForm}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
