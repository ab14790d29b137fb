import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { FormTextField } from '../../components/TextField';
import { joinFormSchema } from '../../domain/ledgers/forms';
import { useIsOnline, useProfile } from '../../hooks/appContext';
import { useJoinLedger } from '../../hooks/ledgers';
import { DisplayNameField } from './components/DisplayNameField';
import { useOpenNewLedger } from './viewmodel/useOpenNewLedger';

export function LedgerJoinScreen() {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const isOnline = useIsOnline();
  const joining = useJoinLedger();
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { inviteCode: '', displayName: displayName ?? '' },
  });
  useOpenNewLedger(joining.data, form.formState.isDirty);

  return (
    <FormScreen
      kind="detail"
      title={t('ledgers.list.join')}
      error={joining.error}
      saveLabel={t('ledgers.form.join')}
      isSaveDisabled={!isOnline}
      isSaving={joining.isPending || joining.isSuccess}
      onSave={form.handleSubmit(values => joining.mutate(values))}
    >
      {!isOnline && <Notice icon="cloud-off-outline" message={t('ledgers.form.joinOffline')} />}
      <FormTextField
        control={form.control}
        name="inviteCode"
        label={t('ledgers.form.inviteCode')}
        hint={t('ledgers.form.inviteCodeHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <DisplayNameField control={form.control} name="displayName" />
    </FormScreen>
  );
}
