import { BottomSheet } from '../../../components/BottomSheet';
import { Card } from '../../../components/Card';
import { HeadlineAmount } from '../../../components/HeadlineAmount';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { type Stat, StatRow } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import type { LedgerWithMembers } from '../../../domain/ledgers/ledger';
import { allocateShares } from '../../../domain/ledgers/shares';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { EntryActivity } from '../../../services/ledgerOverview';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { useMemberLabels } from '../../shared/useMemberLabels';
import { useLedgerTexts } from '../viewmodel/useLedgerTexts';

interface EntrySheetProps {
  ledger: LedgerWithMembers;
  activity: EntryActivity;
  onDismiss(): void;
}

/** Shows another member's entry, or a deleted one, read-only. */
export function EntrySheet({ ledger, activity, onDismiss }: EntrySheetProps) {
  const { record: entry, conversion } = activity;
  const { t, formatter } = useTranslator();
  const getLabel = useMemberLabels(ledger);
  const title = useLedgerTexts(ledger).getEntryTitle(entry);
  const authorName = getLabel(entry.authorId).name;
  const { amount, currency } = conversion
    ? { amount: conversion.amount, currency: ledger.baseCurrency }
    : entry;
  const shares = [...allocateShares([{ amount, splitWeights: entry.splitWeights }], currency)];
  const stats: Stat[] = [
    {
      label: t(entry.isRefund ? 'ledgers.entry.refundedTo' : 'ledgers.entry.paidBy'),
      value: authorName,
    },
    { label: t('common.date'), value: formatter.formatDate(entry.date, 'dayMonthYear') },
  ];

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <HeadlineAmount
        label={entry.categoryName ?? t('common.uncategorized')}
        amount={entry.amount}
        currency={entry.currency}
      />
      <StatRow stats={stats} />
      {entry.note !== null && <Text color="muted">{entry.note}</Text>}
      <Section title={t('ledgers.entry.split')} value={formatter.formatMoney(amount, currency)}>
        <Card>
          {shares.map(([userId, share]) => {
            const { name, ...avatar } = getLabel(userId);
            return (
              <ListRow
                key={userId}
                leading={<MemberAvatar {...avatar} />}
                title={name}
                value={formatter.formatAmount(share)}
              />
            );
          })}
        </Card>
      </Section>
      <Notice
        icon={entry.deleted ? 'trash-can-outline' : 'lock-outline'}
        message={
          entry.deleted
            ? t('ledgers.entry.deleted')
            : t('ledgers.entry.readOnly', { name: authorName })
        }
      />
    </BottomSheet>
  );
}
