import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/TextField';
import { createFormSchema } from '../../domain/ledgers/forms';
import { useProfile } from '../../hooks/appContext';
import { useCreateLedger } from '../../hooks/ledgers';
import { CurrencyField } from '../shared/CurrencyPicker';
import { DisplayNameField } from './components/DisplayNameField';
import { useOpenNewLedger } from './viewmodel/useOpenNewLedger';

export function LedgerCreateScreen() {
  const { t } = useTranslation();
  const { baseCurrency, displayName } = useProfile();
  const creation = useCreateLedger();
  const form = useForm({
    resolver: zodResolver(createFormSchema),
    defaultValues: { name: '', baseCurrency, displayName: displayName ?? '' },
  });
  useOpenNewLedger(creation.data, form.formState.isDirty);

  return (
    <FormScreen
      kind="detail"
      title={t('ledgers.list.create')}
      error={creation.error}
      saveLabel={t('ledgers.form.create')}
      isSaving={creation.isPending || creation.isSuccess}
      onSave={form.handleSubmit(values => creation.mutate(values))}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('ledgers.form.name')}
        placeholder={t('ledgers.form.namePlaceholder')}
      />
      <CurrencyField
        currency={form.watch('baseCurrency')}
        hint={t('ledgers.form.currencyHint')}
        onSelect={currency => form.setValue('baseCurrency', currency, { shouldDirty: true })}
      />
      <DisplayNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
