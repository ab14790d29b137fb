import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { ListRow } from '../../../components/ListRow';
import { Section, SectionHeader } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { moveToFront } from '../../../domain/collections';
import { getEqualWeights, type LedgerMember } from '../../../domain/ledgers/ledger';
import { getAmountSign } from '../../../domain/money';
import { useSession } from '../../../hooks/appContext';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { LedgerOverview } from '../../../services/ledgerOverview';
import { MemberAvatar } from '../../shared/MemberAvatar';
import { useMemberLabels } from '../../shared/useMemberLabels';
import { useOwnBalance } from '../viewmodel/useOwnBalance';
import { BalanceHeadline } from './BalanceHeadline';

function BalanceRow({ overview, member }: { overview: LedgerOverview; member: LedgerMember }) {
  const { t, formatter } = useTranslator();
  const { name, ...avatar } = useMemberLabels(overview.ledger)(member.userId);
  const net = overview.balances.netByUserId[member.userId] ?? '0';
  const paid = formatter.formatAmount(overview.balances.paidByUserId[member.userId] ?? '0');
  const memberState = member.status === 'active' ? member.role : member.status;
  return (
    <ListRow
      leading={<MemberAvatar {...avatar} />}
      title={name}
      subtitle={t(`ledgers.detail.standings.${memberState}`, { paid })}
      value={formatter.formatAmount(net, { isSigned: true })}
      valueColor={getAmountSign(net) > 0 ? 'positive' : 'text'}
    />
  );
}

/** Everything above a ledger's activity. */
export function LedgerSummary(props: { overview: LedgerOverview; onInvite(): void }) {
  const { overview } = props;
  const { ledger } = overview;
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { userId } = useSession();
  const members = moveToFront(ledger.members, [userId], member => member.userId);
  const draft = { ledgerId: ledger.id, splitWeights: getEqualWeights(ledger) };
  const isSettled = useOwnBalance(overview).direction === 'settled';

  return (
    <Stack>
      <BalanceHeadline overview={overview} />
      <Columns>
        <Button
          variant={isSettled ? 'secondary' : 'primary'}
          label={t('ledgers.settle.title')}
          onPress={() => navigation.navigate('SettleUp', { ledgerId: ledger.id })}
        />

        <Button
          variant={isSettled ? 'primary' : 'secondary'}
          label={t('ledgers.detail.addExpense')}
          onPress={() => navigation.navigate('TransactionEditor', { draft })}
        />
      </Columns>
      <Section title={t('ledgers.detail.balances')}>
        <Card>
          {members.map(member => (
            <BalanceRow key={member.userId} overview={overview} member={member} />
          ))}
          {members.length === 1 && (
            <ListRow
              appearance={{ icon: 'account-plus-outline', accent: 'slate' }}
              title={t('ledgers.detail.inviteFamily')}
              titleColor="primary"
              onPress={props.onInvite}
            />
          )}
        </Card>
      </Section>
      <SectionHeader title={t('ledgers.activity.title')} />
    </Stack>
  );
}
