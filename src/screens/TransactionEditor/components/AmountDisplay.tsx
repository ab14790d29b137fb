import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { AiMark, labelAiField } from '../../../components/AiMark';
import { Chip } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldFrame';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { isOperator, splitExpression } from '../../../domain/calculator';
import { getFieldErrorMessage } from '../../../i18n/messages';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { TextVariant } from '../../../theme/theme';
import { CurrencyPickerSheet } from '../../shared/CurrencyPicker';
import type { TransactionForm } from '../viewmodel/useTransactionForm';
import { useStyles } from './AmountDisplay.styles';
import { ConversionLine } from './ConversionLine';

function getVariant(characterCount: number, isCompact: boolean): TextVariant {
  if (characterCount <= 9) {
    return isCompact ? 'headline' : 'display';
  }
  if (characterCount <= 12) {
    return isCompact ? 'title' : 'headline';
  }
  return isCompact ? 'figure' : 'title';
}

export function AmountDisplay({ transactionForm }: { transactionForm: TransactionForm }) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const isCompact = useIsShortScreen();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { values, preview, form } = transactionForm;
  const isAmountAiFilled = transactionForm.isAiFilled('amount');
  const tokens = splitExpression(values.expression);
  const amountText =
    tokens.map(token => (isOperator(token) ? token : formatter.formatAmount(token))).join(' ') ||
    '0';

  return (
    <View style={styles.container}>
      <View style={isCompact ? styles.moneyRow : styles.moneyColumn}>
        {values.type === 'transfer' ? (
          <View style={styles.fixedCurrency}>
            <Text variant="label" color="muted">
              {values.currency}
            </Text>
          </View>
        ) : (
          <Chip
            label={values.currency}
            accessibilityLabel={`${t('common.currency')}, ${values.currency}`}
            hasMenu
            isAiFilled={transactionForm.isAiFilled('currency')}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {/* Hiding the system keyboard brings the keypad back. */}
        <Touchable
          aria-label={labelAiField(t, `${t('common.amount')}, ${amountText}`, isAmountAiFilled)}
          aria-live="polite"
          style={[styles.amount, isCompact ? styles.amountInRow : styles.amountInColumn]}
          onPress={Keyboard.dismiss}
        >
          <Text
            variant={getVariant(amountText.length, isCompact)}
            color={tokens.length === 0 ? 'muted' : 'text'}
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.amountText}
          >
            {amountText}
          </Text>
          {isAmountAiFilled && <AiMark />}
        </Touchable>
      </View>
      {preview && tokens.length > 2 && (
        <Text variant="subheading">{`= ${formatter.formatAmount(preview.amount)}`}</Text>
      )}
      <FieldError
        align="center"
        message={getFieldErrorMessage(t, form.formState.errors.expression?.message)}
      />
      <ConversionLine transactionForm={transactionForm} />
      {isPickerOpen && (
        <CurrencyPickerSheet
          currency={values.currency}
          onSelect={transactionForm.selectCurrency}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
