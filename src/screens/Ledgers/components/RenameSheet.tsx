import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/Notice';
import { FormTextField } from '../../../components/TextField';
import { renameLedgerContract } from '../../../domain/ledgers/contracts';
import { renameFormSchema } from '../../../domain/ledgers/forms';
import type { Ledger } from '../../../domain/ledgers/ledger';
import { useChangeDisplayName, useLedgerCommand } from '../../../hooks/ledgers';

interface NameFormProps {
  label: string;
  hint?: string;
  name: string;
  renaming: { error: unknown; isPending: boolean };
  onSubmit(name: string): void;
}

function NameForm({ label, hint, name, renaming, onSubmit }: NameFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name },
  });
  return (
    <>
      <FormTextField control={control} name="name" label={label} hint={hint} />
      <ErrorNotice error={renaming.error} />
      <Button
        label={t('common.save')}
        isLoading={renaming.isPending}
        onPress={handleSubmit(values => onSubmit(values.name))}
      />
    </>
  );
}

export function RenameSheet({ ledger, onDismiss }: { ledger: Ledger; onDismiss(): void }) {
  const { t } = useTranslation();
  const renaming = useLedgerCommand(renameLedgerContract);
  return (
    <BottomSheet title={t('ledgers.settings.rename')} onDismiss={onDismiss}>
      <NameForm
        label={t('ledgers.form.name')}
        name={ledger.name}
        renaming={renaming}
        onSubmit={name => renaming.mutate({ ledgerId: ledger.id, name }, { onSuccess: onDismiss })}
      />
    </BottomSheet>
  );
}

export function DisplayNameSheet({ name, onDismiss }: { name: string; onDismiss(): void }) {
  const { t } = useTranslation();
  const renaming = useChangeDisplayName();
  return (
    <BottomSheet title={t('ledgers.you')} onDismiss={onDismiss}>
      <NameForm
        label={t('ledgers.form.displayName')}
        hint={t('ledgers.form.displayNameHint')}
        name={name}
        renaming={renaming}
        onSubmit={displayName => renaming.mutate(displayName, { onSuccess: onDismiss })}
      />
    </BottomSheet>
  );
}
