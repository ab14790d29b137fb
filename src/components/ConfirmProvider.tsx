import { createContext, type PropsWithChildren, useCallback, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { Button } from './Button';
import { useStyles } from './ConfirmProvider.styles';
import { ModalBackground, SheetHost } from './SheetHost';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;
type OpenConfirmation = Confirmation & { resolve(isConfirmed: boolean): void };

const ConfirmContext = createContext<RequestConfirmation>(() =>
  Promise.reject(new Error('useConfirm requires a ConfirmProvider ancestor')),
);

/** Returns a function that shows a dialog and resolves to the user's answer. */
export function useConfirm(): RequestConfirmation {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(request => {
    Keyboard.dismiss();
    return new Promise(resolve => setConfirmation({ ...request, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    confirmation?.resolve(isConfirmed);
    setConfirmation(null);
  }

  return (
    <ConfirmContext.Provider value={requestConfirmation}>
      <ModalBackground isCovered={confirmation !== null}>
        <SheetHost>{children}</SheetHost>
      </ModalBackground>
      {confirmation && (
        <Modal
          visible
          overlayAccessibilityLabel={t('common.close')}
          contentContainerStyle={styles.container}
          onDismiss={() => closeDialog(false)}
        >
          <View role="alertdialog" aria-label={confirmation.title} style={styles.dialog}>
            <Text role="heading" variant="heading">
              {confirmation.title}
            </Text>
            <Text color="muted">{confirmation.message}</Text>
            <View style={styles.actions}>
              <Button
                variant="text"
                label={confirmation.cancelLabel ?? t('common.cancel')}
                onPress={() => closeDialog(false)}
              />
              <Button
                variant={confirmation.isDestructive ? 'destructive' : 'text'}
                label={confirmation.confirmLabel}
                onPress={() => closeDialog(true)}
              />
            </View>
          </View>
        </Modal>
      )}
    </ConfirmContext.Provider>
  );
}
