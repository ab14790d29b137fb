import { useTranslation } from 'react-i18next';
import { ACCOUNT_APPEARANCES } from '../../components/appearance';
import { Columns } from '../../components/Columns';
import { FormScreen } from '../../components/FormScreen';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { FormTextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { AccountField } from '../shared/AccountPicker';
import { CurrencyField } from '../shared/CurrencyPicker';
import { ExchangeField } from './components/ExchangeField';
import { SymbolField } from './components/SymbolField';
import {
  canHoldInvestments,
  useHoldingEditorViewModel,
} from './viewmodel/useHoldingEditorViewModel';

export function HoldingEditorScreen({ route }: ScreenProps<'HoldingEditor'>) {
  const { t } = useTranslation();
  const holding = route.params?.holding;
  const viewModel = useHoldingEditorViewModel(holding);
  const { control, currency, accountId, setField } = viewModel;
  return (
    <FormScreen
      title={holding ? t('invest.editor.editTitle') : t('invest.editor.newTitle')}
      error={viewModel.error}
      isSaveDisabled={viewModel.accountsQuery.data === undefined}
      isSaving={viewModel.isSaving}
      onSave={viewModel.submitForm}
    >
      <SymbolField
        control={control}
        searchText={viewModel.searchText}
        onSelect={viewModel.selectMatch}
      />
      <ExchangeField exchange={viewModel.exchange} onSelect={viewModel.selectExchange} />
      <CurrencyField currency={currency} onSelect={code => setField('currency', code)} />
      <Columns>
        <FormTextField
          control={control}
          name="quantity"
          label={t('invest.editor.quantity')}
          inputMode="decimal"
        />
        <FormTextField
          control={control}
          name="avgCost"
          label={t('invest.editor.avgCost')}
          prefix={currency}
          inputMode="decimal"
        />
      </Columns>
      <QueryView query={viewModel.accountsQuery} skeleton={<Skeleton rowCount={1} />}>
        {() =>
          accountId === null ? (
            <Notice
              icon={ACCOUNT_APPEARANCES.investment.icon}
              message={t('invest.editor.newAccountHint', {
                name: t('invest.editor.newAccountName'),
              })}
            />
          ) : (
            <AccountField
              label={t('invest.editor.account')}
              accountId={accountId}
              isOffered={canHoldInvestments}
              onSelect={account => setField('accountId', account.id)}
            />
          )
        }
      </QueryView>
      <FormTextField control={control} name="name" label={t('invest.editor.name')} />
      <FormTextField
        control={control}
        name="manualPrice"
        label={t('invest.editor.manualPrice')}
        hint={t('invest.editor.manualPriceHint')}
        prefix={currency}
        inputMode="decimal"
      />
    </FormScreen>
  );
}
