import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from './AiMark.styles';
import { Text } from './Text';

/** Returns the accessibility label of a control that contains an `AiMark` when `isAiFilled`. */
export function labelAiField(t: TFunction, label: string, isAiFilled: boolean | undefined): string {
  return isAiFilled ? `${label}, ${t('capture.draft.aiMarkLabel')}` : label;
}

/** Marks a value that AI filled in and the user has not changed. */
export function AiMark() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('capture.draft.aiMarkLabel')}
      style={useStyles().mark}
    >
      <Text variant="micro" color="onPrimary">
        {t('capture.draft.aiMark')}
      </Text>
    </View>
  );
}
