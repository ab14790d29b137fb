import { useTranslation } from 'react-i18next';
import { useErrorToast, useToast } from '../../../components/ToastProvider';
import type { WithId } from '../../../domain/records/fields';
import type { HoldingFields } from '../../../domain/records/holding';
import { useRestoreHolding } from '../../../hooks/portfolio';

/** Returns a function that shows `message` with an Undo that restores `previousHolding`. */
export function useHoldingUndo() {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const restoration = useRestoreHolding();
  return (message: string, previousHolding: WithId<HoldingFields>) =>
    showToast({
      message,
      action: {
        label: t('common.undo'),
        onPress: () => restoration.mutateAsync(previousHolding).catch(showError),
      },
    });
}
