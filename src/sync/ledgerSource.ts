/** Keeps the user's ledgers, their members and their streams on this device. */
import { callFunction } from '../cloud/callFunction';
import { AppError, type ErrorCode, getErrorCode } from '../domain/errors';
import { createLedgerContract } from '../domain/ledgers/contracts';
import {
  findMember,
  isPendingCreation,
  type LedgerNotice,
  type LedgerWithMembers,
  listAuthorIds,
  NO_SHARING,
  parseLedger,
  parseLedgerIds,
} from '../domain/ledgers/ledger';
import { billTable } from '../repositories/billRepository';
import { projectEntries } from '../repositories/ledgerProjection';
import {
  deleteLedger,
  findLedger,
  listLedgerRecords,
  listLedgers,
  storeLedger,
  storeLedgerNotice,
} from '../repositories/ledgerRepository';
import { deleteStreamRecords, LEDGER_STREAM_TABLES } from '../repositories/ledgerStreamRepository';
import type { RecordTable } from '../repositories/recordTable';
import { transactionTable } from '../repositories/transactionRepository';
import { createLedgerStream, getStreamPath } from './ledgerStream';
import type { StreamOutcome, SyncCycle, SyncSession, SyncSource } from './syncSource';

/** Any other failure of `createLedger` is temporary, and the next cycle repeats the call. */
const REASON_BY_REFUSAL: Partial<Record<ErrorCode, LedgerNotice['reason']>> = {
  plusRequired: 'plusRequired',
  notLedgerOwner: 'refused',
  invalidInput: 'refused',
};

const getMembershipsPath = (userId: string) => `memberships/${userId}`;

function makeRecordsPersonal(
  { records }: SyncSession,
  ledgerId: string,
  tables: readonly RecordTable[],
): Promise<void> {
  return records.write(async batch => {
    for (const table of tables) {
      const sharedRecords = await listLedgerRecords(batch.sql, table, ledgerId);
      await batch.save(
        table,
        sharedRecords.map(record => ({ ...record, ...NO_SHARING })),
      );
    }
  });
}

/**
 * Keeps the user's own transactions. Those of a ledger that exists keep its id, because their
 * entries stay in it and would be deleted if the user joined again.
 */
async function dropLedger(
  cycle: SyncCycle,
  ledger: LedgerWithMembers,
  reason: LedgerNotice['reason'],
): Promise<void> {
  const tables = reason === 'removed' ? [billTable] : [billTable, transactionTable];
  await makeRecordsPersonal(cycle.session, ledger.id, tables);
  const streams = ledger.members.map(({ userId }) => ({ ledgerId: ledger.id, authorId: userId }));
  for (const stream of streams) {
    await cycle.dropStream(getStreamPath(stream));
  }
  await cycle.session.database.transact(async writer => {
    for (const stream of streams) {
      await deleteStreamRecords(writer, stream);
    }
    await deleteLedger(writer, ledger.id);
    await storeLedgerNotice(writer, { ledgerId: ledger.id, ledgerName: ledger.name, reason });
  });
}

async function createLedgerOnServer(cycle: SyncCycle, ledger: LedgerWithMembers): Promise<void> {
  const { session } = cycle;
  try {
    await callFunction(session.cloud, createLedgerContract, {
      ledgerId: ledger.id,
      name: ledger.name,
      baseCurrency: ledger.baseCurrency,
      displayName: findMember(ledger, session.userId)?.displayName ?? '',
    });
  } catch (error) {
    const reason = REASON_BY_REFUSAL[getErrorCode(error)];
    if (!reason) {
      throw error;
    }
    await dropLedger(cycle, ledger, reason);
  }
}

function mayBeStale(cycle: SyncCycle, ledger: LedgerWithMembers): boolean {
  // One listener covers all member documents, so the user's own stands for the collection.
  const paths = [`ledgers/${ledger.id}`, `ledgers/${ledger.id}/members/${cycle.session.userId}`];
  return isPendingCreation(ledger) || paths.some(path => cycle.mayHaveChanged(path));
}

/** A deleted member's closing amounts replace their records in one SQLite transaction. */
async function refreshLedger(cycle: SyncCycle, ledgerId: string): Promise<LedgerWithMembers> {
  const { database } = cycle.session;
  const storedLedger = await findLedger(database, ledgerId);
  if (storedLedger && !mayBeStale(cycle, storedLedger)) {
    return storedLedger;
  }
  const [ledgerDocument, members] = await Promise.all([
    cycle.readDocument(`ledgers/${ledgerId}`),
    cycle.listDocuments(`ledgers/${ledgerId}/members`),
  ]);
  const ledger = parseLedger(
    ledgerId,
    ledgerDocument ?? {},
    members.map(member => member.data),
  );
  const deletedStreams = (storedLedger ? listAuthorIds(storedLedger) : [])
    .filter(authorId => !listAuthorIds(ledger).includes(authorId))
    .map(authorId => ({ ledgerId, authorId }));
  for (const stream of deletedStreams) {
    await cycle.dropStream(getStreamPath(stream));
  }
  await database.transact(async writer => {
    for (const stream of deletedStreams) {
      await deleteStreamRecords(writer, stream);
    }
    await storeLedger(writer, ledger);
  });
  return ledger;
}

/** Returns the ids of the user's ledgers on the server, and drops the local ones not among them. */
async function refreshMemberships(cycle: SyncCycle): Promise<string[]> {
  const { database, userId } = cycle.session;
  const storedLedgers = await listLedgers(database);
  const path = getMembershipsPath(userId);
  // After a removal, the ledger's listeners can report before the listener of `path` does.
  if (!cycle.mayHaveChanged(path) && !storedLedgers.some(ledger => mayBeStale(cycle, ledger))) {
    return storedLedgers.map(ledger => ledger.id);
  }
  const ledgerIds = parseLedgerIds(await cycle.readDocument(path));
  for (const ledger of storedLedgers) {
    if (!isPendingCreation(ledger) && !ledgerIds.includes(ledger.id)) {
      await dropLedger(cycle, ledger, 'removed');
    }
  }
  return ledgerIds;
}

async function syncLedgers(cycle: SyncCycle): Promise<void> {
  const { database, userId } = cycle.session;
  const outcomes: StreamOutcome[] = [];
  for (const ledgerId of await refreshMemberships(cycle)) {
    const ledger = await refreshLedger(cycle, ledgerId);
    await projectEntries(database, userId);
    for (const authorId of listAuthorIds(ledger)) {
      outcomes.push(await cycle.syncStream(createLedgerStream({ ledgerId, authorId }, userId)));
    }
  }
  // `refused` is a membership that ended during this cycle; the next cycle drops the ledger.
  if (outcomes.includes('outdated')) {
    throw new AppError('appOutdated', 'A ledger stream holds a newer schema_version');
  }
}

export const ledgerSource: SyncSource = {
  changeTableNames: LEDGER_STREAM_TABLES.map(table => table.tableName),

  async listWatchedPaths({ database, userId }) {
    const ledgers = (await listLedgers(database)).filter(ledger => !isPendingCreation(ledger));
    return [
      getMembershipsPath(userId),
      ...ledgers.flatMap(({ id }) =>
        ['', '/members', '/authors'].map(end => `ledgers/${id}${end}`),
      ),
    ];
  },

  async sync(cycle) {
    const pendingLedgers = (await listLedgers(cycle.session.database))
      .filter(isPendingCreation)
      .sort((left, right) => left.createdAt - right.createdAt);
    try {
      for (const ledger of pendingLedgers) {
        await createLedgerOnServer(cycle, ledger);
      }
    } finally {
      // A creation that fails does not hold back the existing ledgers.
      await syncLedgers(cycle);
    }
  },
};
