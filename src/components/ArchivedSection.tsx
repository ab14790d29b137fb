import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './ArchivedSection.styles';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ArchivedSectionProps {
  rowCount: number;
  /** A subtotal at the right. */
  value?: string;
}

/** A card of rows that starts collapsed. Renders nothing when `rowCount` is 0. */
export function ArchivedSection({
  rowCount,
  value,
  children,
}: PropsWithChildren<ArchivedSectionProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return rowCount === 0 ? null : (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="label" color="muted">
          {t('common.archivedSection', { rowCount })}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        <Text variant="label" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      </Touchable>
      {isExpanded && <Card>{children}</Card>}
    </View>
  );
}
