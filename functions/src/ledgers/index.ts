export { joinLedger } from './joining';
export { createLedger, deleteLedger, renameLedger, rotateInviteCode } from './lifecycle';
export {
  leaveLedger,
  removeLedgerMember,
  setDisplayName,
  transferLedgerOwnership,
} from './membership';
export { settleUp } from './settleUp';
