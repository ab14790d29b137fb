import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { useAccounts } from '../../../hooks/accounts';
import { useCategories } from '../../../hooks/categories';
import { useLedgers } from '../../../hooks/ledgers';
import { AccountPickerSheet } from '../../shared/AccountPicker';
import { CategoryPickerSheet } from '../../shared/CategoryPicker';
import { LedgerPickerSheet } from '../../shared/LedgerPicker';
import { MonthPickerSheet } from '../../shared/MonthPickerSheet';
import type { TransactionsViewModel } from '../viewmodel/useTransactionsViewModel';

function FilterChip({
  name,
  value,
  onPress,
}: {
  name: string;
  value: string | undefined;
  onPress(): void;
}) {
  return (
    <Chip
      label={value ?? name}
      accessibilityLabel={value && `${name}, ${value}`}
      isSelected={value !== undefined}
      hasMenu
      onPress={onPress}
    />
  );
}

export function FilterChips({ viewModel }: { viewModel: TransactionsViewModel }) {
  const { t } = useTranslation();
  const { period, chipFilter, isAllMonths, changeFilter } = viewModel;
  const [openPicker, setOpenPicker] = useState<'month' | 'account' | 'category' | 'ledger' | null>(
    null,
  );
  const account = useAccounts().data?.find(({ id }) => id === chipFilter.accountId);
  const category = useCategories().data?.find(({ id }) => id === chipFilter.categoryId);
  const { data: ledgers = [] } = useLedgers();
  const closePicker = () => setOpenPicker(null);

  return (
    <>
      <ChipRow>
        <FilterChip
          name={t('common.month')}
          value={isAllMonths ? t('transactions.allMonths') : period.label}
          onPress={() => setOpenPicker('month')}
        />
        <FilterChip
          name={t('common.account')}
          value={account?.name}
          onPress={() => setOpenPicker('account')}
        />
        <FilterChip
          name={t('common.category')}
          value={category?.name}
          onPress={() => setOpenPicker('category')}
        />
        {(ledgers.length > 0 || chipFilter.ledgerId !== undefined) && (
          <FilterChip
            name={t('ledgers.ledger')}
            value={ledgers.find(({ id }) => id === chipFilter.ledgerId)?.name}
            onPress={() => setOpenPicker('ledger')}
          />
        )}
      </ChipRow>
      {openPicker === 'month' && (
        <MonthPickerSheet
          month={period.month}
          emptyOption={{
            title: t('transactions.allMonths'),
            isSelected: isAllMonths,
            onSelect: viewModel.selectAllMonths,
          }}
          onSelect={viewModel.selectMonth}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'account' && (
        <AccountPickerSheet
          accountId={chipFilter.accountId ?? null}
          emptyOption={{
            title: t('transactions.allAccounts'),
            onSelect: () => changeFilter({ accountId: undefined }),
          }}
          onSelect={({ id }) => changeFilter({ accountId: id })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'category' && (
        <CategoryPickerSheet
          categoryId={chipFilter.categoryId ?? null}
          emptyLabel={t('transactions.allCategories')}
          onSelect={id => changeFilter({ categoryId: id ?? undefined })}
          onDismiss={closePicker}
        />
      )}
      {openPicker === 'ledger' && (
        <LedgerPickerSheet
          ledgers={ledgers}
          ledgerId={chipFilter.ledgerId ?? null}
          onSelect={id => changeFilter({ ledgerId: id ?? undefined })}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}
