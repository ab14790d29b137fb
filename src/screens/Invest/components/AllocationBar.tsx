import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { AllocationShare } from '../../../domain/portfolio';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import { useTheme } from '../../../theme/useTheme';
import { ALLOCATION_ACCENTS, OTHER_ACCENT } from '../viewmodel/allocationColors';
import { useStyles } from './AllocationBar.styles';

export function AllocationBar({ allocation }: { allocation: readonly AllocationShare[] }) {
  const styles = useStyles();
  const { accents } = useTheme();
  const { t, formatter } = useTranslator();
  const otherShare = {
    currency: t('invest.otherCurrencies'),
    percentage: allocation
      .slice(ALLOCATION_ACCENTS.length)
      .reduce((sum, share) => sum + share.percentage, 0),
  };
  const segments = [...allocation.slice(0, ALLOCATION_ACCENTS.length), otherShare]
    .filter(({ percentage }) => percentage > 0)
    .map(({ currency, percentage }, index) => ({
      label: `${currency} ${formatter.formatPercent(percentage, percentage < 1 ? 1 : 0)}`,
      percentage,
      backgroundColor: accents[ALLOCATION_ACCENTS[index] ?? OTHER_ACCENT],
    }));
  return (
    <View
      accessible
      role="group"
      aria-label={[t('invest.allocation'), ...segments.map(({ label }) => label)].join(', ')}
      style={styles.container}
    >
      <View style={styles.bar}>
        {segments.map(({ label, percentage, backgroundColor }) => (
          <View key={label} style={[styles.segment, { flex: percentage, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, backgroundColor }) => (
          <View key={label} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
