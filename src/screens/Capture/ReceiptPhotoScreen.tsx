import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { Size } from '../../domain/ai/crop';
import { useReceiptPhoto } from '../../hooks/pendingJobs';
import type { ScreenProps } from '../../navigation/routes';
import { ReceiptPhoto } from './components/ReceiptPhoto';
import { useStyles } from './ReceiptPhotoScreen.styles';

const ZOOM_SCALE = 2.5;

/** Opens scrolled to the photo's center. `key` resets the scroll position when `scale` changes. */
function ScaledPhoto({ uri, scale }: { uri: string; scale: number }) {
  const styles = useStyles();
  const [{ width, height }, setViewport] = useState<Size>({ width: 0, height: 0 });
  const offsetFraction = (scale - 1) / 2;
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      <ScrollView key={scale} contentOffset={{ x: 0, y: height * offsetFraction }}>
        <ScrollView horizontal contentOffset={{ x: width * offsetFraction, y: 0 }}>
          <View style={{ width: width * scale, height: height * scale }}>
            <ReceiptPhoto uri={uri} />
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

export function ReceiptPhotoScreen({ navigation, route }: ScreenProps<'ReceiptPhoto'>) {
  const { t } = useTranslation();
  const photoQuery = useReceiptPhoto(route.params.receiptFile);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Screen
      kind="modal"
      title={t('capture.photo.title')}
      isScrollable={false}
      actions={
        photoQuery.data ? (
          <IconButton
            icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={isZoomed ? t('capture.photo.zoomOut') : t('capture.photo.zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        ) : null
      }
      footer={
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('capture.photo.remove')}
          onPress={() =>
            navigation.popTo('TransactionEditor', { isPhotoRemoved: true }, { merge: true })
          }
        />
      }
    >
      <QueryView query={photoQuery} skeleton={null}>
        {uri =>
          uri === null ? (
            <EmptyState icon="cellphone-link" message={t('capture.photo.onAnotherDevice')} />
          ) : (
            <ScaledPhoto uri={uri} scale={isZoomed ? ZOOM_SCALE : 1} />
          )
        }
      </QueryView>
    </Screen>
  );
}
