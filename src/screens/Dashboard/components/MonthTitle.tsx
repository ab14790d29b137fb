import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MonthPickerSheet } from '../../shared/MonthPickerSheet';
import { useStyles } from './MonthTitle.styles';

interface MonthTitleProps {
  month: string;
  label: string;
  onSelect(month: string): void;
}

export function MonthTitle({ month, label, onSelect }: MonthTitleProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${t('common.month')}, ${label}`}
        style={styles.button}
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size="lg" color="text" />
      </Touchable>
      {isPickerOpen && (
        <MonthPickerSheet
          month={month}
          onSelect={onSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
