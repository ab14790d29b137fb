import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { usePortfolio } from '../../../hooks/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { getHoldingAppearance } from '../viewmodel/allocationColors';
import { getExchangeLabel } from '../viewmodel/holdingLabels';

const MAX_ROW_COUNT = 10;

/** The largest holdings of one account. Renders nothing when it has none. */
export function AccountHoldings({ accountId }: { accountId: string }) {
  const navigation = useNavigation();
  const { t, formatter } = useTranslator();
  const { positions: allPositions = [], allocation = [] } = usePortfolio().data ?? {};
  const positions = allPositions.filter(({ holding }) => holding.accountId === accountId);
  if (positions.length === 0) {
    return null;
  }
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.navigate('InvestTab'),
  };
  return (
    <Section
      title={t('invest.holdings')}
      action={positions.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      <Card>
        {positions.slice(0, MAX_ROW_COUNT).map(({ holding, metrics }) => (
          <ListRow
            key={holding.id}
            appearance={getHoldingAppearance(allocation, holding.currency)}
            title={holding.symbol}
            subtitle={holding.name ?? getExchangeLabel(t, holding.exchange)}
            value={formatter.formatMoney(metrics.value, holding.currency)}
            onPress={() => navigation.navigate('HoldingDetail', { holdingId: holding.id })}
          />
        ))}
      </Card>
    </Section>
  );
}
