import {
  createContext,
  type PropsWithChildren,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../i18n/messages';
import { Text } from './Text';
import { useStyles } from './ToastProvider.styles';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

const TOAST_DURATION_MS = 6000;

const ToastContext = createContext<(toast: Toast) => void>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

/** Returns a function that shows a message above the tab bar, replacing the previous one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

/** Returns a function that shows the cause of a failed action that has no form to show it in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(error => showToast({ message: getErrorMessage(t, error) }), [showToast, t]);
}

/** Returns a function that shows `message` with an Undo action, and the cause if `undo` rejects. */
export function useUndoToast(): (message: string, undo: () => Promise<unknown>) => void {
  const showToast = useToast();
  const showError = useErrorToast();
  const { t } = useTranslation();
  return useCallback(
    (message, undo) =>
      showToast({
        message,
        action: { label: t('common.undo'), onPress: () => undo().catch(showError) },
      }),
    [showToast, showError, t],
  );
}

export function ToastProvider({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    // The keyboard would cover the toast and its action.
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timerId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timerId);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext.Provider value={setToast}>
      {children}
      {toast && (
        <View
          role="status"
          pointerEvents="box-none"
          style={[styles.toast, { marginBottom: insets.bottom }]}
        >
          <View pointerEvents="none" style={styles.message}>
            <Text variant="detail" color="inverseText">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Touchable style={styles.action} onPress={runAction}>
              <Text variant="label" color="inversePrimary">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </ToastContext.Provider>
  );
}
