import { getAbsoluteAmount, getAmountSign, roundAmount } from '../../../domain/money';
import { useSession } from '../../../hooks/appContext';
import type { LedgerOverview } from '../../../services/ledgerOverview';

/** The signed-in user's net, as a direction and an unsigned amount. */
export function useOwnBalance({ ledger, balances }: LedgerOverview) {
  const net = balances.netByUserId[useSession().userId] ?? roundAmount(0, ledger.baseCurrency);
  const sign = getAmountSign(net);
  const direction = sign > 0 ? 'owed' : sign < 0 ? 'owing' : 'settled';
  return { direction, amount: getAbsoluteAmount(net) } as const;
}
