import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { FormTextField } from '../../../components/TextField';
import { useUndoToast } from '../../../components/ToastProvider';
import { groupFormSchema } from '../../../domain/accountForm';
import type { AccountGroup } from '../../../domain/records/account';
import {
  useDeleteAccountGroup,
  useRestoreAccountGroup,
  useSaveAccountGroup,
} from '../../../hooks/accounts';

interface GroupSheetProps {
  /** Undefined creates a group. */
  group?: AccountGroup;
  onSaved?(groupId: string): void;
  onDismiss(): void;
}

function GroupForm({ group, onSaved, onDismiss }: GroupSheetProps) {
  const { t } = useTranslation();
  const offerUndo = useUndoToast();
  const saving = useSaveAccountGroup();
  const deletion = useDeleteAccountGroup();
  const restoration = useRestoreAccountGroup();
  const form = useForm({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: group?.name ?? '' },
  });

  const submitForm = form.handleSubmit(({ name }) =>
    saving.mutate(
      { groupId: group?.id, name },
      {
        onSuccess(groupId) {
          onDismiss();
          onSaved?.(groupId);
        },
      },
    ),
  );

  function deleteGroup({ id, name }: AccountGroup): void {
    deletion.mutate(id, {
      onSuccess() {
        onDismiss();
        offerUndo(t('accounts.groups.deleted', { name }), () => restoration.mutateAsync(id));
      },
    });
  }

  return (
    <>
      <FormTextField control={form.control} name="name" label={t('accounts.groups.name')} />
      <ErrorNotice error={saving.error ?? deletion.error} />
      <Button label={t('accounts.groups.save')} isLoading={saving.isPending} onPress={submitForm} />
      {group && (
        <Button
          variant="destructive"
          label={t('accounts.groups.delete')}
          onPress={() => deleteGroup(group)}
        />
      )}
    </>
  );
}

export function GroupSheet(props: GroupSheetProps) {
  const { t } = useTranslation();
  const title = props.group ? t('accounts.groups.edit') : t('accounts.groups.add');
  return (
    <BottomSheet title={title} onDismiss={props.onDismiss}>
      <GroupForm {...props} />
    </BottomSheet>
  );
}
