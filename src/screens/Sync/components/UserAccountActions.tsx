import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DeleteRow } from '../../../components/DeleteRow';
import { ListRow } from '../../../components/ListRow';
import { ErrorNotice } from '../../../components/Notice';
import { Stack } from '../../../components/Stack';
import { useSession } from '../../../hooks/appContext';
import { useUserAccountActions } from '../viewmodel/useUserAccountActions';

/** The Sign out and Delete account rows of Settings. */
export function UserAccountActions() {
  const { t } = useTranslation();
  const { email } = useSession();
  const { error, isDeleting, confirmSignOut, confirmDeletion } = useUserAccountActions();
  return (
    <Stack gap="sm">
      <ErrorNotice error={error} />
      <Card>
        <ListRow
          title={t('sync.signOut')}
          subtitle={email}
          appearance={{ icon: 'logout', accent: 'slate' }}
          isDisabled={isDeleting}
          onPress={confirmSignOut}
        />
        <DeleteRow
          title={isDeleting ? t('sync.deletingAccount') : t('sync.deleteAccount')}
          isDisabled={isDeleting}
          onPress={confirmDeletion}
        />
      </Card>
    </Stack>
  );
}
