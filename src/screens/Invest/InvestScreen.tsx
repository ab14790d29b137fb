import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { Skeleton } from '../../components/Skeleton';
import { PortfolioSummary } from './components/PortfolioSummary';
import { PositionCard } from './components/PositionCard';
import { useStyles } from './InvestScreen.styles';
import { getHoldingAppearance } from './viewmodel/allocationColors';
import { useInvestViewModel } from './viewmodel/useInvestViewModel';

export function InvestScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewModel = useInvestViewModel();
  const { market, isRefreshing, refreshQuotes, addHolding } = viewModel;
  const hasHoldings = Boolean(viewModel.portfolioQuery.data?.positions.length);
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.invest')}
      isScrollable={!hasHoldings}
      actions={
        <>
          {hasHoldings && (
            <IconButton
              icon="refresh"
              label={t('invest.refresh')}
              isDisabled={isRefreshing || !market.isOnline}
              onPress={refreshQuotes}
            />
          )}
          <IconButton icon="plus" label={t('invest.addHolding')} onPress={addHolding} />
        </>
      }
    >
      <QueryView query={viewModel.portfolioQuery} skeleton={<Skeleton hasHeadline />}>
        {portfolio =>
          hasHoldings ? (
            <ScreenList
              data={portfolio.positions}
              keyExtractor={({ holding }) => holding.id}
              refreshing={isRefreshing}
              onRefresh={refreshQuotes}
              ListHeaderComponent={<PortfolioSummary portfolio={portfolio} market={market} />}
              renderItem={({ item }) => (
                <View style={styles.listItem}>
                  <PositionCard
                    position={item}
                    appearance={getHoldingAppearance(portfolio.allocation, item.holding.currency)}
                    market={market}
                    onPress={() => viewModel.openHolding(item.holding.id)}
                  />
                </View>
              )}
            />
          ) : (
            <EmptyState
              icon="chart-line"
              title={t('invest.emptyTitle')}
              message={t('invest.emptyMessage', { currency: portfolio.baseCurrency })}
              action={{ label: t('invest.addHolding'), onPress: addHolding }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
