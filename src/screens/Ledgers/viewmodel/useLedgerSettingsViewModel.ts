import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../components/ConfirmProvider';
import { useErrorToast } from '../../../components/ToastProvider';
import { removeMemberContract, transferOwnershipContract } from '../../../domain/ledgers/contracts';
import {
  findSuccessor,
  type LedgerMember,
  type LedgerWithMembers,
} from '../../../domain/ledgers/ledger';
import { useIsOnline, useSession } from '../../../hooks/appContext';
import { useExitLedger, useLedgerCommand } from '../../../hooks/ledgers';

export function useLedgerSettingsViewModel(ledger: LedgerWithMembers) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const isOwner = ledger.ownerId === useSession().userId;
  const successor = isOwner ? findSuccessor(ledger) : undefined;
  const memberCommands = {
    makeOwner: useLedgerCommand(transferOwnershipContract),
    remove: useLedgerCommand(removeMemberContract),
  };
  const exit = useExitLedger();
  const isBusy = [...Object.values(memberCommands), exit].some(command => command.isPending);

  function getExitMessage(method: 'leave' | 'delete'): string {
    return method === 'leave' && successor
      ? t('ledgers.settings.leaveAsOwnerMessage', { name: successor.displayName })
      : t(`ledgers.settings.${method}Message`);
  }

  return {
    isOnline,
    isOwner,
    isBusy,
    isDisabled: isBusy || !isOnline,
    /** An owner who is the only member deletes the ledger instead. */
    canLeave: !isOwner || successor !== undefined,

    async changeMember(action: keyof typeof memberCommands, member: LedgerMember) {
      const isConfirmed = await requestConfirmation({
        title: t(`ledgers.settings.${action}Title`, { name: member.displayName }),
        message: t(`ledgers.settings.${action}Message`),
        confirmLabel: t(`ledgers.settings.${action}`),
        isDestructive: action === 'remove',
      });
      if (isConfirmed) {
        const request = { ledgerId: ledger.id, memberId: member.userId };
        await memberCommands[action].mutateAsync(request).catch(showError);
      }
    },

    async exitLedger(method: 'leave' | 'delete') {
      const isConfirmed = await requestConfirmation({
        title: t(`ledgers.settings.${method}Title`, { name: ledger.name }),
        message: getExitMessage(method),
        confirmLabel: t(`ledgers.settings.${method}`),
        isDestructive: true,
      });
      if (isConfirmed) {
        // The screen's content unmounts with the ledger, which would cancel a `mutate` callback.
        await exit
          .mutateAsync({ ledgerId: ledger.id, method })
          .then(() => navigation.dispatch(StackActions.popTo('Ledgers')), showError);
      }
    },
  };
}
