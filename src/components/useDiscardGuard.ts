import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './ConfirmProvider';

/**
 * Asks before a form with changes is left by a button, a gesture or Android's back button.
 * Returns a function that leaves without asking, for use after a save or a deletion.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const { t } = useTranslation();
  const isLeaveAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isConfirmed =
      isLeaveAllowed.current ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowed.current = true;
    navigation.goBack();
  }, [navigation]);
}
