import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { removeDuplicates } from '../../../domain/collections';
import { type LedgerWithMembers, listActiveMembers } from '../../../domain/ledgers/ledger';
import { allocateShares } from '../../../domain/ledgers/shares';
import {
  createSplitFormSchema,
  inferSplitMode,
  parseSplitWeights,
  type SplitFormValues,
  type SplitMode,
} from '../../../domain/ledgers/splitForm';
import { type Money, sumAmounts } from '../../../domain/money';
import type { SplitWeights } from '../../../domain/records/transaction';
import { useFormatter } from '../../../i18n/TranslatorProvider';

export function useSplitForm(
  ledger: LedgerWithMembers,
  initialWeights: SplitWeights,
  money: Money | null,
) {
  const { decimalSeparator, formatForInput } = useFormatter();
  // A former member stays in the split of an entry that already includes them.
  const userIds = removeDuplicates([
    ...listActiveMembers(ledger).map(member => member.userId),
    ...Object.keys(initialWeights),
  ]);
  const toParticipants = (getWeight: (userId: string) => string | undefined) =>
    userIds.map(userId => ({ userId, weight: formatForInput(getWeight(userId) ?? '') }));

  const form = useForm<SplitFormValues, unknown, SplitWeights>({
    resolver: zodResolver(createSplitFormSchema(money, decimalSeparator)),
    defaultValues: {
      mode: inferSplitMode(initialWeights, money),
      participants: toParticipants(userId => initialWeights[userId]),
    },
  });
  const values = form.watch();
  const { splitWeights } = parseSplitWeights(values, money, decimalSeparator);
  const shareByUserId = money && allocateShares([{ ...money, splitWeights }], money.currency);

  return {
    form,
    values,
    splitWeights,
    shareByUserId,
    assignedAmount: money && sumAmounts(Object.values(splitWeights), money.currency),
    /** Keeps the participants, with equal weights or with their current shares as the amounts. */
    selectMode(mode: SplitMode) {
      const getWeight = (userId: string) =>
        mode === 'amounts' ? shareByUserId?.get(userId) : splitWeights[userId] && '1';
      if (mode !== values.mode) {
        form.reset({ mode, participants: toParticipants(getWeight) });
      }
    },
    setWeight(index: number, weight: string) {
      form.clearErrors();
      form.setValue(`participants.${index}.weight`, weight);
    },
  };
}
