import { useToast, useUndoToast } from '../../../components/ToastProvider';
import type { RecordContent } from '../../../domain/records/conflict';
import { useAccountsAndGroups } from '../../../hooks/accounts';
import { useCategories } from '../../../hooks/categories';
import { useLedgers } from '../../../hooks/ledgers';
import { useConflictDetail, useRestoreContent } from '../../../hooks/sync';
import { useTranslator } from '../../../i18n/TranslatorProvider';
import type { RecordReference } from '../../../services/conflicts';
import { compareVersions } from './compareVersions';

/** Returns the names of the records that another record can reference. */
function useNameById(): Map<string, string> {
  const { accounts = [], groups = [] } = useAccountsAndGroups().data ?? {};
  const { data: categories = [] } = useCategories();
  const { data: ledgers = [] } = useLedgers();
  return new Map(
    [...accounts, ...groups, ...categories, ...ledgers].map(({ id, name }) => [id, name]),
  );
}

export function useConflictViewModel(conflictId: string, onRestored: () => void) {
  const translator = useTranslator();
  const showToast = useToast();
  const offerUndo = useUndoToast();
  const query = useConflictDetail(conflictId);
  const restoration = useRestoreContent();
  const nameById = useNameById();

  function restoreVersion({ entity, recordId }: RecordReference, content: RecordContent): void {
    const message = translator.t('sync.conflict.restored');
    restoration.mutate(
      { entity, recordId, content },
      {
        onSuccess(previousContent) {
          onRestored();
          if (previousContent) {
            offerUndo(message, () =>
              restoration.mutateAsync({ entity, recordId, content: previousContent }),
            );
          } else {
            showToast({ message });
          }
        },
      },
    );
  }

  return {
    query,
    fields: query.data ? compareVersions(translator, nameById, query.data) : [],
    error: restoration.error,
    isRestoring: restoration.isPending,
    restoreVersion,
  };
}
