import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import type { LedgerOverview } from '../../services/ledgerOverview';
import { ActivityList } from './components/ActivityList';
import { InviteSheet } from './components/InviteSheet';
import { LedgerGate } from './components/LedgerGate';
import { LedgerSummary } from './components/LedgerSummary';

function LedgerDetail({ overview }: { overview: LedgerOverview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isInviteOpen, setIsInviteOpen] = useState(false);
  const { ledger } = overview;
  return (
    <Screen
      title={ledger.name}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="account-plus-outline"
            label={t('ledgers.invite.title')}
            onPress={() => setIsInviteOpen(true)}
          />
          <IconButton
            icon="cog-outline"
            label={t('ledgers.settings.title')}
            onPress={() => navigation.navigate('LedgerSettings', { ledgerId: ledger.id })}
          />
        </>
      }
    >
      <ActivityList
        ledger={ledger}
        header={<LedgerSummary overview={overview} onInvite={() => setIsInviteOpen(true)} />}
      />
      {isInviteOpen && <InviteSheet ledger={ledger} onDismiss={() => setIsInviteOpen(false)} />}
    </Screen>
  );
}

export function LedgerDetailScreen({ route }: ScreenProps<'LedgerDetail'>) {
  return (
    <LedgerGate ledgerId={route.params.ledgerId}>
      {overview => <LedgerDetail overview={overview} />}
    </LedgerGate>
  );
}
