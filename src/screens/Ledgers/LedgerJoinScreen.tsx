import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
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
    <Screen
      title={t('ledgers.list.join')}
      footer={
        <>
          <ErrorNotice error={joining.error} />
          <Button
            label={t('ledgers.form.join')}
            isDisabled={!isOnline}
            isLoading={joining.isPending || joining.isSuccess}
            onPress={form.handleSubmit(values => joining.mutate(values))}
          />
        </>
      }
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
    </Screen>
  );
}
