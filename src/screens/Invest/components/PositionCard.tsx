import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { type Appearance, IconBadge } from '../../../components/IconBadge';
import { createGainStat } from '../../../components/StatRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Position } from '../../../domain/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import {
  formatPrice,
  formatQuantity,
  getExchangeLabel,
  getPriceStatusLabel,
  type MarketContext,
} from '../viewmodel/holdingLabels';
import { useStyles } from './PositionCard.styles';

interface PositionCardProps {
  position: Position;
  appearance: Appearance;
  market: MarketContext;
  onPress(): void;
}

export function PositionCard({ position, appearance, market, onPress }: PositionCardProps) {
  const styles = useStyles();
  const { t, formatter } = useTranslator();
  const { holding, metrics, price, priceSource } = position;
  const subtitle = [getExchangeLabel(t, holding.exchange), getPriceStatusLabel(t, position, market)]
    .filter(Boolean)
    .join(' · ');
  const value = formatter.formatMoney(metrics.value, holding.currency);
  const quantity = formatQuantity(formatter, holding.quantity);
  const valueDetail = `${quantity} × ${formatPrice(formatter, price, holding.currency)}`;
  const gains = [
    createGainStat(formatter, t('invest.today'), metrics.dailyProfitLoss),
    createGainStat(formatter, t('invest.return'), metrics.totalReturn),
  ];
  const gainLabels = gains.map(gain => `${gain.label} ${gain.value}`);
  return (
    <Touchable
      aria-label={[holding.symbol, subtitle, value, valueDetail, ...gainLabels].join(', ')}
      onPress={() => onPress()}
    >
      <Card>
        <View style={styles.content}>
          <IconBadge {...appearance} />
          <View style={styles.lines}>
            <View style={styles.line}>
              <Text variant="bodyStrong">{holding.symbol}</Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
            <View style={styles.line}>
              <Text variant="caption" color={priceSource === 'quote' ? 'muted' : 'warning'}>
                {subtitle}
              </Text>
              <Text variant="caption" color="muted">
                {valueDetail}
              </Text>
            </View>
            <View style={[styles.line, styles.gains]}>
              {gains.map(gain => (
                <Text key={gain.label} variant="caption" color="muted">
                  {`${gain.label} `}
                  <Text variant="label" color={gain.color}>
                    {gain.value}
                  </Text>
                </Text>
              ))}
            </View>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}
