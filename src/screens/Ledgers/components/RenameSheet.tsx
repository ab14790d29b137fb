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
import { useLedgerCommand } from '../../../hooks/ledgers';

interface RenameSheetProps {
  ledger: Ledger;
  onDismiss(): void;
}

function RenameForm({ ledger, onDismiss }: RenameSheetProps) {
  const { t } = useTranslation();
  const renaming = useLedgerCommand(renameLedgerContract);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(renameFormSchema),
    defaultValues: { name: ledger.name },
  });
  return (
    <>
      <FormTextField control={control} name="name" label={t('ledgers.form.name')} />
      <ErrorNotice error={renaming.error} />
      <Button
        label={t('common.save')}
        isLoading={renaming.isPending}
        onPress={handleSubmit(({ name }) =>
          renaming.mutate({ ledgerId: ledger.id, name }, { onSuccess: onDismiss }),
        )}
      />
    </>
  );
}

export function RenameSheet(props: RenameSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('ledgers.settings.rename')} onDismiss={props.onDismiss}>
      <RenameForm {...props} />
    </BottomSheet>
  );
}
