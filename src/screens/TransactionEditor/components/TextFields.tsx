import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AiMark } from '../../../components/AiMark';
import { Card, Divider } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { FieldError } from '../../../components/FieldFrame';
import { Icon, type IconName } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { TextInput, type TextInputProps } from '../../../components/TextInput';
import { normalizeSearchText } from '../../../domain/text';
import { useMerchantUses } from '../../../hooks/transactions';
import { getFieldErrorMessage } from '../../../i18n/messages';
import type { TransactionForm } from '../viewmodel/useTransactionForm';
import { useStyles } from './TextFields.styles';

interface TextLineProps extends TextInputProps {
  control: TransactionForm['form']['control'];
  name: 'merchant' | 'note';
  icon: IconName;
  isAiFilled?: boolean;
}

function TextLine({ control, name, icon, isAiFilled, ...inputProps }: TextLineProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack gap="xxs" isInset>
      <View style={styles.line}>
        <Icon name={icon} />
        <TextInput
          ref={field.ref}
          value={field.value}
          returnKeyType="done"
          onChangeText={field.onChange}
          {...inputProps}
        />
        {isAiFilled && <AiMark />}
      </View>
      <FieldError message={getFieldErrorMessage(t, fieldState.error?.message)} />
    </Stack>
  );
}

/** Offers known merchants while typing; a known merchant fills in its last category and account. */
function MerchantSuggestions({ transactionForm }: { transactionForm: TransactionForm }) {
  const { merchant } = transactionForm.values;
  const { data: merchantUses = [] } = useMerchantUses(merchant);
  const knownUse = merchantUses.find(
    use => normalizeSearchText(use.merchant) === normalizeSearchText(merchant),
  );

  const applyMerchantUse = useEffectEvent(transactionForm.applyMerchantUse);
  useEffect(() => {
    if (knownUse) {
      applyMerchantUse(knownUse);
    }
  }, [knownUse]);

  if (knownUse || merchantUses.length === 0) {
    return null;
  }
  return (
    <Stack isInset>
      <ChipRow>
        {merchantUses.map(use => (
          <Chip
            key={use.merchant}
            icon="history"
            label={use.merchant}
            onPress={() => transactionForm.changeValues({ merchant: use.merchant })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

export function TextFields({ transactionForm }: { transactionForm: TransactionForm }) {
  const { t } = useTranslation();
  const { values, form } = transactionForm;
  const merchantLabel = values.type === 'income' ? t('editor.payer') : t('editor.merchant');
  return (
    <Card>
      {values.type !== 'transfer' && (
        <>
          <TextLine
            control={form.control}
            name="merchant"
            icon="storefront-outline"
            label={merchantLabel}
            placeholder={merchantLabel}
            autoCapitalize="words"
            isAiFilled={transactionForm.isAiFilled('merchant')}
          />
          <MerchantSuggestions transactionForm={transactionForm} />
          <Divider />
        </>
      )}
      <TextLine
        control={form.control}
        name="note"
        icon="text"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
      />
    </Card>
  );
}
