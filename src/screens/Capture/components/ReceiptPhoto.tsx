import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { useStyles } from './ReceiptPhoto.styles';

/** Fills its parent with the whole photo. */
export function ReceiptPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('capture.photo.title')}
      source={{ uri }}
      resizeMode="contain"
      style={useStyles().photo}
    />
  );
}
