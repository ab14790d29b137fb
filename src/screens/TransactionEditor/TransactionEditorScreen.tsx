import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EditorGate } from '../../components/EditorGate';
import { IconButton } from '../../components/IconButton';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { TRANSACTION_TYPES } from '../../domain/records/transaction';
import type { ScreenProps } from '../../navigation/routes';
import { AmountDisplay } from './components/AmountDisplay';
import { CaptureNotice } from './components/CaptureNotice';
import { CategoryChips } from './components/CategoryChips';
import { DetailChips } from './components/DetailChips';
import { Keypad } from './components/Keypad';
import { TextFields } from './components/TextFields';
import { TransferAccounts } from './components/TransferAccounts';
import { useStyles } from './TransactionEditorScreen.styles';
import type { EditorInput } from './viewmodel/initialValues';
import { useEditorInput } from './viewmodel/useEditorInput';
import { useTransactionEditorViewModel } from './viewmodel/useTransactionEditorViewModel';

function TransactionEditor({ input }: { input: EditorInput }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const viewModel = useTransactionEditorViewModel(input);
  const { transactionForm } = viewModel;
  const { values } = transactionForm;
  const textFields = <TextFields key="textFields" transactionForm={transactionForm} />;
  const detailChips = (
    <DetailChips
      key="detailChips"
      transactionForm={transactionForm}
      isSettlement={input.transaction?.source === 'settlement'}
      receiptFile={viewModel.receiptFile}
    />
  );

  return (
    <Screen
      kind="modal"
      title={
        <SegmentedControl
          label={t('editor.type')}
          options={TRANSACTION_TYPES.map(type => ({
            value: type,
            label: t(`transactions.types.${type}`),
          }))}
          value={values.type}
          onChange={transactionForm.selectType}
        />
      }
      actions={
        input.transaction ? (
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            onPress={viewModel.confirmDeletion}
          />
        ) : (
          <View style={styles.actionSpace} />
        )
      }
      hasFooterPanel
      footer={
        <>
          <ErrorNotice error={viewModel.saveError} />
          {!isKeyboardVisible && (
            <Keypad currency={values.currency} onPress={transactionForm.pressKey} />
          )}
          <Button
            label={t('common.save')}
            isLoading={viewModel.isSaving}
            onPress={viewModel.submitForm}
          />
        </>
      }
    >
      {input.capture && <CaptureNotice capture={input.capture} />}
      <AmountDisplay transactionForm={transactionForm} />
      <View style={styles.details}>
        <Stack gap="xs">
          {values.type === 'transfer' ? (
            <TransferAccounts transactionForm={transactionForm} />
          ) : (
            <CategoryChips
              kind={values.type}
              categoryId={values.categoryId}
              isAiFilled={transactionForm.isAiFilled('categoryId')}
              onSelect={transactionForm.selectCategory}
            />
          )}
          {/* On a short screen, the account and date stay above the keypad. */}
          {isShortScreen ? [detailChips, textFields] : [textFields, detailChips]}
          {values.accountId === null && (
            <Notice
              tone="warning"
              message={t('editor.accountRequired')}
              action={{
                label: t('editor.addAccount'),
                onPress: () => navigation.navigate('AccountEditor'),
              }}
            />
          )}
        </Stack>
      </View>
    </Screen>
  );
}

export function TransactionEditorScreen({ route }: ScreenProps<'TransactionEditor'>) {
  const { transactionId, draft, capture, isPhotoRemoved } = route.params ?? {};
  const query = useEditorInput(transactionId, draft);
  return (
    <EditorGate title={null} query={query}>
      {input => <TransactionEditor input={{ ...input, capture, isPhotoRemoved }} />}
    </EditorGate>
  );
}
