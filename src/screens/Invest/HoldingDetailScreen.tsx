import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { HeadlineAmount } from '../../components/HeadlineAmount';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ScreenProps } from '../../navigation/routes';
import { MetricStats } from './components/MetricStats';
import { MarketFacts, MissingQuoteNotice, PositionFacts } from './components/PositionFacts';
import { useHoldingDetailViewModel } from './viewmodel/useHoldingDetailViewModel';

const TRADE_KINDS = ['buy', 'sell', 'split'] as const;

export function HoldingDetailScreen({ route }: ScreenProps<'HoldingDetail'>) {
  const { t } = useTranslation();
  const viewModel = useHoldingDetailViewModel(route.params.holdingId);
  const position = viewModel.positionQuery.data;
  return (
    <Screen
      title={position?.holding.symbol ?? t('invest.holdings')}
      actions={
        position && (
          <>
            <IconButton
              icon="trash-can-outline"
              label={t('invest.detail.delete')}
              onPress={() => viewModel.deleteHolding(position)}
            />
            <IconButton
              icon="pencil-outline"
              label={t('invest.detail.edit')}
              onPress={() => viewModel.editHolding(position)}
            />
          </>
        )
      }
    >
      <QueryView query={viewModel.positionQuery} skeleton={<Skeleton hasHeadline />}>
        {() =>
          position && (
            <>
              <HeadlineAmount
                label={position.holding.name ?? t('invest.value')}
                amount={position.metrics.value}
                currency={position.holding.currency}
              />
              <MetricStats metrics={position.metrics} />
              <Columns>
                {TRADE_KINDS.map(kind => (
                  <Button
                    key={kind}
                    variant={kind === 'buy' ? 'primary' : 'secondary'}
                    label={t(`invest.trade.actions.${kind}`)}
                    onPress={() => viewModel.startTrade(position, kind)}
                  />
                ))}
              </Columns>
              <MissingQuoteNotice
                position={position}
                onEdit={() => viewModel.editHolding(position)}
              />
              <PositionFacts position={position} />
              <MarketFacts position={position} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
