import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { DeleteRow } from '../../components/DeleteRow';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import {
  findMember,
  type LedgerMember,
  type LedgerWithMembers,
  listActiveMembers,
} from '../../domain/ledgers/ledger';
import { useSession } from '../../hooks/appContext';
import type { ScreenProps } from '../../navigation/routes';
import { LEDGER_APPEARANCE } from '../shared/LedgerPicker';
import { MemberAvatar } from '../shared/MemberAvatar';
import { useMemberLabels } from '../shared/useMemberLabels';
import { LedgerGate } from './components/LedgerGate';
import { DisplayNameSheet, RenameSheet } from './components/RenameSheet';
import { useLedgerSettingsViewModel } from './viewmodel/useLedgerSettingsViewModel';

function LedgerSettings({ ledger }: { ledger: LedgerWithMembers }) {
  const { t } = useTranslation();
  const viewModel = useLedgerSettingsViewModel(ledger);
  const { isOwner, isDisabled } = viewModel;
  const getLabel = useMemberLabels(ledger);
  const { userId } = useSession();
  const ownName = findMember(ledger, userId)?.displayName ?? '';
  const [openSheet, setOpenSheet] = useState<'ledgerName' | 'displayName' | null>(null);
  const [openMember, setOpenMember] = useState<LedgerMember | null>(null);

  function changeMember(action: 'makeOwner' | 'remove', member: LedgerMember): void {
    setOpenMember(null);
    void viewModel.changeMember(action, member);
  }

  return (
    <Screen
      title={t('ledgers.settings.title')}
      footer={viewModel.isBusy && <Notice icon="sync" message={t('ledgers.settings.working')} />}
    >
      {!viewModel.isOnline && (
        <Notice icon="cloud-off-outline" message={t('ledgers.settings.offline')} />
      )}
      <Card>
        <ListRow
          appearance={LEDGER_APPEARANCE}
          title={ledger.name}
          subtitle={t('ledgers.settings.currency', { currency: ledger.baseCurrency })}
          hasChevron={isOwner}
          isDisabled={isDisabled}
          onPress={isOwner ? () => setOpenSheet('ledgerName') : undefined}
        />
        <ListRow
          appearance={{ icon: 'account-edit-outline', accent: 'slate' }}
          title={ownName}
          subtitle={t('ledgers.form.displayName')}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => setOpenSheet('displayName')}
        />
      </Card>
      <Section title={t('ledgers.settings.members')}>
        <Card>
          {listActiveMembers(ledger).map(member => {
            const { name, ...avatar } = getLabel(member.userId);
            const isManageable = isOwner && member.role === 'member';
            return (
              <ListRow
                key={member.userId}
                leading={<MemberAvatar {...avatar} />}
                title={name}
                subtitle={member.role === 'owner' ? t('ledgers.settings.owner') : undefined}
                hasChevron={isManageable}
                isDisabled={isDisabled}
                onPress={isManageable ? () => setOpenMember(member) : undefined}
              />
            );
          })}
        </Card>
      </Section>
      <Card>
        {viewModel.canLeave && (
          <ListRow
            title={t('ledgers.settings.leave')}
            appearance={{ icon: 'exit-to-app', accent: 'rose' }}
            titleColor="negative"
            isDisabled={isDisabled}
            onPress={() => viewModel.exitLedger('leave')}
          />
        )}
        {isOwner && (
          <DeleteRow
            title={t('ledgers.settings.delete')}
            isDisabled={isDisabled}
            onPress={() => viewModel.exitLedger('delete')}
          />
        )}
      </Card>
      {openSheet === 'ledgerName' && (
        <RenameSheet ledger={ledger} onDismiss={() => setOpenSheet(null)} />
      )}
      {openSheet === 'displayName' && (
        <DisplayNameSheet name={ownName} onDismiss={() => setOpenSheet(null)} />
      )}
      {openMember && (
        <BottomSheet
          title={getLabel(openMember.userId).name}
          layout="rows"
          onDismiss={() => setOpenMember(null)}
        >
          <ListRow
            appearance={{ icon: 'crown-outline', accent: 'amber' }}
            title={t('ledgers.settings.makeOwner')}
            onPress={() => changeMember('makeOwner', openMember)}
          />
          <ListRow
            appearance={{ icon: 'account-remove-outline', accent: 'rose' }}
            title={t('ledgers.settings.remove')}
            onPress={() => changeMember('remove', openMember)}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}

export function LedgerSettingsScreen({ route }: ScreenProps<'LedgerSettings'>) {
  return (
    <LedgerGate ledgerId={route.params.ledgerId}>
      {({ ledger }) => <LedgerSettings ledger={ledger} />}
    </LedgerGate>
  );
}
