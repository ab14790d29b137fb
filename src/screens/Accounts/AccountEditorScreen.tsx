import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DeleteRow } from '../../components/DeleteRow';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { Account } from '../../domain/records/account';
import { useAccountSnapshot } from '../../hooks/accounts';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFormFields } from '../shared/AccountFormFields';
import { GroupField } from './components/GroupField';
import { useAccountEditorViewModel } from './viewmodel/useAccountEditorViewModel';

function AccountForm({ title, account }: { title: string; account?: Account }) {
  const { t } = useTranslation();
  const viewModel = useAccountEditorViewModel(account);
  return (
    <FormScreen
      title={title}
      error={viewModel.error}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      <AccountFormFields control={viewModel.control} isExistingAccount={account !== undefined} />
      <GroupField groupId={viewModel.groupId} onSelect={viewModel.selectGroup} />
      {account && (
        <Card>
          {!account.archived && (
            <ListRow
              isMultiline
              title={t('accounts.form.archive')}
              subtitle={t('accounts.form.archiveHint')}
              appearance={{ icon: 'archive-outline', accent: 'slate' }}
              onPress={() => viewModel.archiveAccount(account)}
            />
          )}
          <DeleteRow
            title={t('accounts.form.delete')}
            onPress={() => viewModel.deleteAccount(account)}
          />
        </Card>
      )}
    </FormScreen>
  );
}

export function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>) {
  const { t } = useTranslation();
  const accountId = route.params?.accountId;
  const query = useAccountSnapshot(accountId);
  const title = accountId ? t('accounts.detail.edit') : t('accounts.form.newTitle');
  return accountId === undefined || query.data ? (
    <AccountForm title={title} account={query.data ?? undefined} />
  ) : (
    <Screen title={title} kind="modal">
      <QueryView query={query}>
        {() => <EmptyState icon="wallet-outline" message={t('errors.recordNotFound')} />}
      </QueryView>
    </Screen>
  );
}
