import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useIsShortScreen } from '../../../components/useIsShortScreen';
import { isOperator, type KeypadKey } from '../../../domain/calculator';
import { getMinorUnits } from '../../../domain/currencies';
import { useFormatter } from '../../../i18n/TranslatorProvider';
import { useStyles } from './Keypad.styles';

const MAX_KEY_FONT_SCALE = 1.3;

export function Keypad({ currency, onPress }: { currency: string; onPress(key: KeypadKey): void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatter();
  const isCompact = useIsShortScreen();
  const rows: KeypadKey[][] = [
    ['1', '2', '3', '÷'],
    ['4', '5', '6', '×'],
    ['7', '8', '9', '−'],
    [getMinorUnits(currency) === 0 ? '000' : '.', '0', 'backspace', '+'],
  ];

  function getLabel(key: KeypadKey): string {
    if (key === 'backspace' || isOperator(key)) {
      return t(`editor.keypad.${key}`);
    }
    return key === '.' ? t('editor.keypad.decimalSeparator') : key;
  }

  return (
    <View style={[styles.keypad, isCompact && styles.compactGap]}>
      {rows.map((keys, rowIndex) => (
        <View key={rowIndex} style={[styles.row, isCompact && styles.compactGap]}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={getLabel(key)}
              style={[
                styles.key,
                isCompact && styles.compactKey,
                isOperator(key) && styles.operatorKey,
              ]}
              onPress={() => onPress(key)}
              onLongPress={key === 'backspace' ? () => onPress('clear') : undefined}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size="lg" color="text" />
              ) : (
                <Text
                  variant="key"
                  color={isOperator(key) ? 'primary' : 'text'}
                  maxFontSizeMultiplier={MAX_KEY_FONT_SCALE}
                >
                  {key === '.' ? decimalSeparator : key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}
