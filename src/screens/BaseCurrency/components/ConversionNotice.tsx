import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../hooks/appContext';
import { useRecomputationProgress } from '../../../hooks/rates';
import { useTranslator } from '../../../i18n/TranslatorProvider';

/** Renders nothing unless transactions are being converted to a new base currency. */
export function ConversionNotice() {
  const { t, formatter } = useTranslator();
  const { baseCurrency } = useProfile();
  const { data: progress } = useRecomputationProgress();
  if (!progress) {
    return null;
  }
  const title = t('baseCurrency.converting', { currency: baseCurrency });
  return (
    <Card isPadded>
      <Text variant="bodyStrong">{title}</Text>
      <ProgressBar label={title} fraction={progress.convertedCount / progress.totalCount} />
      <Text variant="caption" color="muted">
        {t('baseCurrency.progress', {
          convertedCount: formatter.formatCount(progress.convertedCount),
          totalCount: formatter.formatCount(progress.totalCount),
        })}
      </Text>
    </Card>
  );
}
