import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SelectField } from '../../../components/SelectField';
import {
  getEqualWeights,
  type LedgerWithMembers,
  NO_SHARING,
  type Sharing,
} from '../../../domain/ledgers/ledger';
import type { Money } from '../../../domain/money';
import { useLedgers } from '../../../hooks/ledgers';
import { SplitEditor } from './SplitEditor';

interface LedgerSplitProps {
  sharing: Sharing;
  /** The expense, or null while it has no valid amount. */
  money: Money | null;
  onChange(sharing: Sharing): void;
}

/** Choosing a ledger shares the expense equally at once; Done applies another split. */
function LedgerSplitSheet({
  ledgers,
  sharing,
  money,
  onChange,
  onDismiss,
}: LedgerSplitProps & { ledgers: LedgerWithMembers[]; onDismiss(): void }) {
  const { t } = useTranslation();
  const ledger = ledgers.find(({ id }) => id === sharing.ledgerId);

  function applySharing(nextSharing: Sharing): void {
    onChange(nextSharing);
    onDismiss();
  }

  return (
    <BottomSheet title={t('ledgers.split.title')} onDismiss={onDismiss}>
      <ChipGroup>
        <Chip
          role="radio"
          icon="account-outline"
          label={t('ledgers.split.justMe')}
          isSelected={!ledger}
          onPress={() => applySharing(NO_SHARING)}
        />
        {ledgers.map(option => (
          <Chip
            key={option.id}
            role="radio"
            icon="account-multiple-outline"
            label={option.name}
            isSelected={option === ledger}
            onPress={() =>
              option === ledger ||
              onChange({ ledgerId: option.id, splitWeights: getEqualWeights(option) })
            }
          />
        ))}
      </ChipGroup>
      {ledger && (
        <SplitEditor
          key={ledger.id}
          ledger={ledger}
          initialWeights={sharing.splitWeights ?? getEqualWeights(ledger)}
          money={money}
          onSubmit={splitWeights => applySharing({ ledgerId: ledger.id, splitWeights })}
        />
      )}
    </BottomSheet>
  );
}

/** Returns null when the user has no ledger. */
function useLedgerSplit(props: LedgerSplitProps) {
  const { t } = useTranslation();
  const { data: ledgers = [] } = useLedgers();
  const [isOpen, setIsOpen] = useState(false);
  if (ledgers.length === 0) {
    return null;
  }
  const ledger = ledgers.find(({ id }) => id === props.sharing.ledgerId);
  const count = Object.keys(props.sharing.splitWeights ?? {}).length;
  const personalLabel = t('ledgers.split.justMe');
  return {
    isShared: ledger !== undefined,
    name: ledger?.name ?? personalLabel,
    summary: ledger ? t('ledgers.split.summary', { name: ledger.name, count }) : personalLabel,
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <LedgerSplitSheet {...props} ledgers={ledgers} onDismiss={() => setIsOpen(false)} />
    ),
  };
}

export function LedgerSplitChip(props: LedgerSplitProps) {
  const { t } = useTranslation();
  const split = useLedgerSplit(props);
  return (
    split && (
      <>
        <Chip
          icon="account-multiple-outline"
          label={split.name}
          accessibilityLabel={`${t('ledgers.ledger')}, ${split.summary}`}
          isSelected={split.isShared}
          onPress={split.openSheet}
        />
        {split.sheet}
      </>
    )
  );
}

export function LedgerSplitField(props: LedgerSplitProps) {
  const { t } = useTranslation();
  const split = useLedgerSplit(props);
  return (
    split && (
      <>
        <SelectField label={t('ledgers.ledger')} value={split.summary} onPress={split.openSheet} />
        {split.sheet}
      </>
    )
  );
}
