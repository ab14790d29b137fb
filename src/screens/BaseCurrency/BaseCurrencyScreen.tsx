import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { CurrencyField } from '../shared/CurrencyPicker';
import { ChangePreview } from './components/ChangePreview';
import { ConversionNotice } from './components/ConversionNotice';
import { useBaseCurrencyViewModel } from './viewmodel/useBaseCurrencyViewModel';

export function BaseCurrencyScreen() {
  const { t } = useTranslation();
  const viewModel = useBaseCurrencyViewModel();
  const { baseCurrency, currency, hasChange } = viewModel;
  return (
    <Screen
      title={t('baseCurrency.title')}
      hasFooterPanel
      footer={
        hasChange && (
          <>
            <ErrorNotice error={viewModel.error} />
            <Button
              label={t('baseCurrency.change', { currency })}
              isLoading={viewModel.isSaving}
              onPress={viewModel.changeBaseCurrency}
            />
          </>
        )
      }
    >
      <Text variant="detail" color="muted">
        {t('baseCurrency.introduction')}
      </Text>
      <CurrencyField
        label={t('baseCurrency.field')}
        currency={currency}
        onSelect={viewModel.selectCurrency}
      />
      <ConversionNotice />
      {viewModel.isChangeComplete && (
        <Notice
          icon="check-circle-outline"
          tone="positive"
          message={t('baseCurrency.changed', { currency })}
        />
      )}
      {hasChange && <ChangePreview baseCurrency={baseCurrency} newCurrency={currency} />}
    </Screen>
  );
}
