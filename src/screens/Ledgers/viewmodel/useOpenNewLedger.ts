import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDiscardGuard } from '../../../components/useDiscardGuard';

/** Guards a form's changes until it has produced `ledgerId`, and then replaces it with the ledger. */
export function useOpenNewLedger(ledgerId: string | undefined, hasChanges: boolean): void {
  const navigation = useNavigation();
  useDiscardGuard(hasChanges && ledgerId === undefined);
  useEffect(() => {
    if (ledgerId !== undefined) {
      navigation.dispatch(StackActions.replace('LedgerDetail', { ledgerId }));
    }
  }, [ledgerId, navigation]);
}
