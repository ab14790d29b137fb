import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { useStyles } from './Skeleton.styles';

interface SkeletonProps {
  hasHeadline?: boolean;
  rowCount?: number;
}

/** The loading state: the shapes of a headline amount and of a card of rows. */
export function Skeleton({ hasHeadline, rowCount = 4 }: SkeletonProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {hasHeadline && (
        <View style={styles.lines}>
          <View style={styles.shortLine} />
          <View style={styles.headline} />
        </View>
      )}
      <Card>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <View style={styles.badge} />
            <View style={[styles.lines, styles.rowLines]}>
              <View style={styles.longLine} />
              <View style={styles.shortLine} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}
