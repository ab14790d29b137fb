import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { Account, AccountGroup } from '../../domain/records/account';
import { useAccountsAndGroups } from '../../hooks/accounts';
import type { ScreenProps } from '../../navigation/routes';
import { AccountFormFields } from '../shared/AccountFormFields';
import { GroupField } from './components/GroupField';
import { useAccountEditorViewModel } from './viewmodel/useAccountEditorViewModel';

interface AccountFormProps {
  title: string;
  accountId: string | undefined;
  accounts: readonly Account[];
  groups: readonly AccountGroup[];
}

function AccountForm({ title, accountId, accounts, groups }: AccountFormProps) {
  const { t } = useTranslation();
  // Read once, so that saving an account that sync has deleted fails and creates no copy.
  const [account] = useState(accounts.find(({ id }) => id === accountId));
  const viewModel = useAccountEditorViewModel(account);
  return (
    <Screen
      title={title}
      kind="modal"
      footer={
        <>
          <ErrorNotice error={viewModel.error} />
          <Button
            label={t('common.save')}
            isLoading={viewModel.isSaving}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      <AccountFormFields control={viewModel.control} isExistingAccount={account !== undefined} />
      <GroupField groups={groups} groupId={viewModel.groupId} onSelect={viewModel.selectGroup} />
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
          <ListRow
            title={t('accounts.form.delete')}
            titleColor="negative"
            appearance={{ icon: 'trash-can-outline', accent: 'rose' }}
            onPress={() => viewModel.deleteAccount(account)}
          />
        </Card>
      )}
    </Screen>
  );
}

export default function AccountEditorScreen({ route }: ScreenProps<'AccountEditor'>) {
  const { t } = useTranslation();
  const query = useAccountsAndGroups();
  const accountId = route.params?.accountId;
  const title = accountId ? t('accounts.detail.edit') : t('accounts.form.newTitle');
  return query.data ? (
    <AccountForm title={title} accountId={accountId} {...query.data} />
  ) : (
    <Screen title={title} kind="modal">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
