import { callFunction } from '../cloud/callFunction';
import type { Unsubscribe } from '../domain/emitter';
import type { FunctionContract } from '../domain/functionContract';
import { createRandomId } from '../domain/ids';
import {
  deleteLedgerContract,
  joinLedgerContract,
  leaveLedgerContract,
  setDisplayNameContract,
} from '../domain/ledgers/contracts';
import { createMember, type Ledger } from '../domain/ledgers/ledger';
import { requireConnection } from '../platform/connectivity';
import { projectEntries } from '../repositories/ledgerProjection';
import { deleteLedgerNotice, storeLedger } from '../repositories/ledgerRepository';
import { updateProfile } from './profile';
import { getProfile, type Session } from './session';
import { startTriggeredTask } from './triggeredTask';

async function storeDisplayName(session: Session, displayName: string): Promise<void> {
  if ((await getProfile(session)).displayName !== displayName) {
    await updateProfile(session, { displayName });
  }
}

/** Stores the ledger on this device and returns its id. Sync creates it on the server. */
export async function createLedger(
  session: Session,
  {
    name,
    baseCurrency,
    displayName,
  }: Pick<Ledger, 'name' | 'baseCurrency'> & { displayName: string },
): Promise<string> {
  const { userId, platform, database } = session;
  const id = createRandomId();
  const createdAt = platform.clock.getTime();
  const members = [createMember({ userId, role: 'owner', displayName, joinedAt: createdAt })];
  await storeDisplayName(session, displayName);
  await database.transact(writer =>
    storeLedger(writer, {
      id,
      name,
      baseCurrency,
      ownerId: userId,
      inviteCode: null,
      createdAt,
      members,
    }),
  );
  session.sync.requestSync();
  return id;
}

/**
 * Calls a function that changes a ledger or its members. The sync before it sends what the command
 * may depend on, and the sync after it stores the result. Every command is safe to repeat.
 */
export async function runLedgerCommand<Request, Response>(
  session: Session,
  contract: FunctionContract<Request, Response>,
  request: NoInfer<Request>,
): Promise<Response> {
  requireConnection(session.platform, contract.name);
  await session.sync.syncNow();
  const response = await callFunction(session.cloud, contract, request);
  await session.sync.syncNow();
  return response;
}

/** Returns the id of the ledger, once it is on this device. */
export async function joinLedger(
  session: Session,
  request: { inviteCode: string; displayName: string },
): Promise<string> {
  const { ledgerId } = await runLedgerCommand(session, joinLedgerContract, request);
  await storeDisplayName(session, request.displayName);
  return ledgerId;
}

/** Renames the user in all of their ledgers, and in those that they create or join later. */
export async function changeDisplayName(session: Session, displayName: string): Promise<void> {
  await runLedgerCommand(session, setDisplayNameContract, { displayName });
  await storeDisplayName(session, displayName);
}

export function dismissLedgerNotice({ database }: Session, ledgerId: string): Promise<void> {
  return database.transact(writer => deleteLedgerNotice(writer, ledgerId));
}

/** The user asked for it, so no notice says that the ledger is gone. */
export async function exitLedger(
  session: Session,
  { ledgerId, method }: { ledgerId: string; method: 'leave' | 'delete' },
): Promise<void> {
  const contract = method === 'leave' ? leaveLedgerContract : deleteLedgerContract;
  await runLedgerCommand(session, contract, { ledgerId });
  await dismissLedgerNotice(session, ledgerId);
}

/** Sync projects entries too; this task shows them in the ledger while the device is offline. */
export function startEntryProjection(session: Session): Unsubscribe {
  return startTriggeredTask(session, { tableNames: ['transactions'] }, () =>
    projectEntries(session.database, session.userId),
  );
}
