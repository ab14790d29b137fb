import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import type { Appearance } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { OwnKeyRow } from '../Capture/components/OwnKeyRow';
import { Composer } from './components/Composer';
import { Conversation } from './components/Conversation';
import { SummarySheet } from './components/SummarySheet';
import { type AdvisorViewModel, useAdvisorViewModel } from './viewmodel/useAdvisorViewModel';

const SUGGESTIONS = [
  { key: 'largest', icon: 'chart-donut', accent: 'indigo' },
  { key: 'comparison', icon: 'swap-horizontal', accent: 'blue' },
  { key: 'savings', icon: 'piggy-bank-outline', accent: 'emerald' },
] as const satisfies (Appearance & { key: string })[];

function Suggestions({ viewModel }: { viewModel: AdvisorViewModel }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="creation-outline"
        title={t('advisor.heading')}
        message={t('advisor.introduction')}
      />
      <Card>
        {SUGGESTIONS.map(({ key, ...appearance }) => (
          <ListRow
            key={key}
            appearance={appearance}
            title={t(`advisor.suggestions.${key}`)}
            isMultiline
            isDisabled={!viewModel.isOnline}
            onPress={() => viewModel.askQuestion(t(`advisor.suggestions.${key}`))}
          />
        ))}
      </Card>
    </>
  );
}

function LockedState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState
        icon="lock-outline"
        title={t('advisor.lockedTitle')}
        message={t('advisor.lockedMessage')}
        action={{ label: t('capture.getPlus'), onPress: () => navigation.navigate('Paywall') }}
      />
      <Card>
        <OwnKeyRow />
      </Card>
    </>
  );
}

export function AdvisorScreen() {
  const { t } = useTranslation();
  const viewModel = useAdvisorViewModel();
  const [isSummaryOpen, setIsSummaryOpen] = useState(false);
  const isUnlocked = viewModel.access === 'unlocked';
  const hasConversation = isUnlocked && viewModel.turns.length > 0;
  return (
    <Screen
      kind="modal"
      title={t('advisor.title')}
      isScrollable={!hasConversation}
      actions={
        <IconButton
          icon="shield-lock-outline"
          label={t('advisor.summary.title')}
          onPress={() => setIsSummaryOpen(true)}
        />
      }
      footer={isUnlocked && <Composer viewModel={viewModel} />}
    >
      {viewModel.access === 'loading' && <Skeleton rowCount={SUGGESTIONS.length} />}
      {viewModel.access === 'locked' && <LockedState />}
      {isUnlocked &&
        (hasConversation ? (
          <Conversation viewModel={viewModel} />
        ) : (
          <Suggestions viewModel={viewModel} />
        ))}
      {isSummaryOpen && <SummarySheet onDismiss={() => setIsSummaryOpen(false)} />}
    </Screen>
  );
}
