import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../../components/BottomSheet';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from './AddButton.styles';

const ENTRY_METHODS = [
  { key: 'manual', route: 'TransactionEditor', icon: 'dialpad', accent: 'indigo' },
  { key: 'voice', route: 'VoiceEntry', icon: 'microphone-outline', accent: 'pink' },
  { key: 'scan', route: 'ReceiptScan', icon: 'line-scan', accent: 'cyan' },
] as const;

/** The floating "+" button and its choice of entry method. */
export function AddButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={t('common.add')} style={styles.button} onPress={() => setIsOpen(true)}>
        <Icon name="plus" size="lg" color="onPrimary" />
      </Touchable>
      {isOpen && (
        <BottomSheet
          title={t('dashboard.addMenu')}
          layout="rows"
          onDismiss={() => setIsOpen(false)}
        >
          {ENTRY_METHODS.map(({ key, route, ...appearance }) => (
            <ListRow
              key={key}
              appearance={appearance}
              title={t(`dashboard.entryMethods.${key}.title`)}
              subtitle={t(`dashboard.entryMethods.${key}.hint`)}
              onPress={() => {
                setIsOpen(false);
                navigation.navigate(route);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
