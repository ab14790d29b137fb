import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { FormTextField } from '../../../components/TextField';
import { ownKeyFormSchema } from '../../../domain/ai/ownKey';
import { useOwnKeySuffix, useStoreOwnKey } from '../../../hooks/ownKey';

interface OwnKeySheetProps {
  hasKey: boolean;
  onDismiss(): void;
}

function OwnKeyForm({ hasKey, onDismiss }: OwnKeySheetProps) {
  const { t } = useTranslation();
  const storing = useStoreOwnKey();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ownKeyFormSchema),
    defaultValues: { ownKey: '' },
  });
  const storeKey = (ownKey: string | null) => storing.mutate(ownKey, { onSuccess: onDismiss });
  const submitForm = handleSubmit(({ ownKey }) => storeKey(ownKey));
  return (
    <>
      <Text variant="detail" color="muted">
        {t('capture.ownKey.explanation')}
      </Text>
      <FormTextField
        control={control}
        name="ownKey"
        label={hasKey ? t('capture.ownKey.replacementLabel') : t('capture.ownKey.label')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={storing.error} />
      <Button label={t('common.save')} isLoading={storing.isPending} onPress={submitForm} />
      {hasKey && (
        <Button
          variant="destructive"
          label={t('capture.ownKey.remove')}
          onPress={() => storeKey(null)}
        />
      )}
    </>
  );
}

function OwnKeySheet(props: OwnKeySheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('capture.ownKey.title')} onDismiss={props.onDismiss}>
      <OwnKeyForm {...props} />
    </BottomSheet>
  );
}

/** One row for a `Card`, which opens the form for the user's own API key. */
export function OwnKeyRow() {
  const { t } = useTranslation();
  const { data: suffix } = useOwnKeySuffix();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        appearance={{ icon: 'key-outline', accent: 'amber' }}
        title={t('capture.ownKey.title')}
        isMultiline
        subtitle={suffix ? t('capture.ownKey.suffix', { suffix }) : t('capture.ownKey.notSet')}
        hasChevron
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OwnKeySheet hasKey={Boolean(suffix)} onDismiss={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
