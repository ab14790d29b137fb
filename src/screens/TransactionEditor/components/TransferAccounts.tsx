import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns } from '../../../components/Columns';
import { getFieldErrorMessage } from '../../../i18n/messages';
import { AccountField } from '../../shared/AccountPicker';
import type { TransactionForm } from '../viewmodel/useTransactionForm';
import { useStyles } from './TransferAccounts.styles';

export function TransferAccounts({ transactionForm }: { transactionForm: TransactionForm }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { values, form } = transactionForm;
  return (
    <View style={styles.container}>
      <Columns>
        <AccountField
          label={t('editor.fromAccount')}
          hasIcon={false}
          accountId={values.accountId}
          onSelect={transactionForm.selectAccount}
        />

        <AccountField
          label={t('editor.toAccount')}
          hasIcon={false}
          accountId={values.toAccountId}
          error={getFieldErrorMessage(t, form.formState.errors.toAccountId?.message)}
          onSelect={transactionForm.selectToAccount}
        />
      </Columns>
    </View>
  );
}
