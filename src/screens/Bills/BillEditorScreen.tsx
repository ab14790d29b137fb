import { useState } from 'react';
import { Chip } from '../../components/Chip';
import { EditorGate } from '../../components/EditorGate';
import { FormScreen } from '../../components/FormScreen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { FormTextField } from '../../components/TextField';
import { CATEGORY_KINDS } from '../../domain/records/category';
import { useEditedBill } from '../../hooks/bills';
import { useTranslator } from '../../i18n/TranslatorProvider';
import type { ScreenProps } from '../../navigation/routes';
import { AccountField } from '../shared/AccountPicker';
import { CategoryField } from '../shared/CategoryPicker';
import { CurrencyPickerSheet } from '../shared/CurrencyPicker';
import { LedgerSplitField } from '../shared/LedgerSplit/LedgerSplitControls';
import { ScheduleFields } from './components/ScheduleFields';
import {
  type BillEditorInput,
  type BillEditorViewModel,
  useBillEditorViewModel,
} from './viewmodel/useBillEditorViewModel';

function AmountField({ viewModel }: { viewModel: BillEditorViewModel }) {
  const { t } = useTranslator();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { currency } = viewModel.values;
  return (
    <>
      <FormTextField
        control={viewModel.control}
        name="amount"
        label={t('common.amount')}
        placeholder="0"
        inputMode="decimal"
        trailing={
          <Chip
            label={currency}
            accessibilityLabel={`${t('common.currency')}, ${currency}`}
            hasMenu
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <CurrencyPickerSheet
          currency={currency}
          onSelect={code => viewModel.changeValue('currency', code)}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function BillForm({ title, input }: { title: string; input: BillEditorInput }) {
  const { t } = useTranslator();
  const viewModel = useBillEditorViewModel(input);
  const { values, changeValue } = viewModel;
  return (
    <FormScreen
      title={title}
      error={viewModel.error}
      validationMessage={viewModel.hasFieldErrors ? t('bills.editor.hasErrors') : undefined}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      <SegmentedControl
        label={t('bills.editor.type')}
        options={CATEGORY_KINDS.map(value => ({ value, label: t(`bills.editor.types.${value}`) }))}
        value={values.type}
        onChange={viewModel.selectType}
      />
      <FormTextField control={viewModel.control} name="name" label={t('common.name')} />
      <AmountField viewModel={viewModel} />
      <AccountField
        accountId={values.accountId}
        error={viewModel.accountError}
        onSelect={viewModel.selectAccount}
      />
      <CategoryField
        kind={values.type}
        categoryId={values.categoryId}
        onSelect={categoryId => changeValue('categoryId', categoryId)}
      />
      {values.type === 'expense' && (
        <LedgerSplitField
          sharing={values.sharing}
          money={viewModel.money}
          onChange={sharing => changeValue('sharing', sharing)}
        />
      )}
      <ScheduleFields viewModel={viewModel} />
    </FormScreen>
  );
}

export function BillEditorScreen({ route }: ScreenProps<'BillEditor'>) {
  const { t } = useTranslator();
  const billId = route.params?.billId;
  const query = useEditedBill(billId);
  const title = billId === undefined ? t('bills.editor.newTitle') : t('bills.edit');
  return (
    <EditorGate title={title} query={query}>
      {input => <BillForm title={title} input={input} />}
    </EditorGate>
  );
}
