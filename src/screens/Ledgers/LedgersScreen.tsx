import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSession } from '../../hooks/appContext';
import { useLedgerOverviews } from '../../hooks/ledgers';
import { useHasPlus } from '../../hooks/plus';
import type { ScreenProps } from '../../navigation/routes';
import { LedgerNotices } from './components/LedgerNotices';
import { LedgerRow } from './components/LedgerRow';

export function LedgersScreen({ navigation }: ScreenProps<'Ledgers'>) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const query = useLedgerOverviews();
  const hasPlus = useHasPlus();
  const isOwner = query.data?.some(({ ledger }) => ledger.ownerId === userId);

  const openCreation = () =>
    isOwner && !hasPlus ? navigation.navigate('Paywall') : navigation.navigate('LedgerCreate');
  const renderJoinButton = (variant: 'text' | 'secondary') => (
    <Button
      variant={variant}
      label={t('ledgers.list.join')}
      onPress={() => navigation.navigate('LedgerJoin')}
    />
  );

  return (
    <Screen
      title={t('ledgers.title')}
      actions={<IconButton icon="plus" label={t('ledgers.list.create')} onPress={openCreation} />}
    >
      <LedgerNotices />
      <QueryView query={query} skeleton={<Skeleton rowCount={2} />}>
        {overviews =>
          overviews.length === 0 ? (
            <EmptyState
              icon="account-multiple-outline"
              title={t('ledgers.list.emptyTitle')}
              message={t('ledgers.list.empty')}
              action={{ label: t('ledgers.list.createFirst'), onPress: openCreation }}
            >
              {renderJoinButton('text')}
            </EmptyState>
          ) : (
            <>
              <Card>
                {overviews.map(overview => (
                  <LedgerRow
                    key={overview.ledger.id}
                    overview={overview}
                    onPress={() =>
                      navigation.navigate('LedgerDetail', { ledgerId: overview.ledger.id })
                    }
                  />
                ))}
              </Card>
              {renderJoinButton('secondary')}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
