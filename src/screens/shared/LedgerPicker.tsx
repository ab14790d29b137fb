import { useTranslation } from 'react-i18next';
import type { Appearance } from '../../components/IconBadge';
import { PickerSheet } from '../../components/PickerSheet';
import type { Ledger } from '../../domain/ledgers/ledger';

export const LEDGER_APPEARANCE: Appearance = {
  icon: 'account-multiple-outline',
  accent: 'emerald',
};

interface LedgerPickerSheetProps {
  ledgers: readonly Ledger[];
  /** Null selects all transactions, shared or not. */
  ledgerId: string | null;
  onSelect(ledgerId: string | null): void;
  onDismiss(): void;
}

export function LedgerPickerSheet({ ledgers, ledgerId, ...handlers }: LedgerPickerSheetProps) {
  const { t } = useTranslation();
  return (
    <PickerSheet<string | null>
      title={t('ledgers.ledger')}
      options={[
        {
          value: null,
          title: t('ledgers.allLedgers'),
          appearance: { icon: 'swap-vertical', accent: 'slate' },
        },
        ...ledgers.map(({ id, name }) => ({
          value: id,
          title: name,
          appearance: LEDGER_APPEARANCE,
        })),
      ]}
      selectedValue={ledgerId}
      {...handlers}
    />
  );
}
