/** Three devices of one user under random edits and faults. */
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import fc from 'fast-check';
import { DAY_MS } from '../../src/domain/dates';
import { createDeterministicId } from '../../src/domain/ids';
import { en } from '../../src/i18n/en';
import { listQueuedChanges } from '../../src/repositories/changeQueue';
import { selectRecords, selectRecordsById } from '../../src/repositories/recordTable';
import { PERSONAL_TABLES } from '../../src/repositories/recordTables';
import { transactionTable } from '../../src/repositories/transactionRepository';
import { completeOnboarding } from '../../src/services/onboarding';
import type { Session } from '../../src/services/session';
import { createFakePlatform } from '../fakes/fakePlatform';
import { type DeviceConnection, type FaultyDevice, startFaultyDevice } from './faultyDevice';
import { createExpense, listConflicts } from './syncPhones';

const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const RECORD_IDS = [0, 1, 2].map(index => createDeterministicId('simulation', index));

/** A repeated action is more frequent. */
const ACTIONS = [
  ...['edit', 'edit', 'edit', 'delete', 'sync', 'sync', 'startSync', 'startSync'],
  ...['toggleOnline', 'loseResponse', 'crash', 'crash', 'changeClock'],
] as const;

export const commandsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    deviceIndex: fc.nat(2),
    recordId: fc.constantFrom(...RECORD_IDS),
    clockOffsetMs: fc.constantFrom(...CLOCK_OFFSETS_MS),
    stepCount: fc.nat(60),
    elapsedMs: fc.constantFrom(0, 1, 5000),
  }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

type Command = (typeof commandsArbitrary extends fc.Arbitrary<infer List> ? List : never)[number];

/** `content` and `parentContent` are results of `describeContent`. */
interface Edit {
  content: string;
  parentContent: string | undefined;
}

function describeContent(record: { id: string; note: string | null; deleted: boolean }): string {
  return `${record.id} ${record.note}${record.deleted ? ' deleted' : ''}`;
}

/** Every edit has its own `note`, so an edit is recognized wherever it ends up. */
function applyEdit(session: Session, { action, recordId: id }: Command, note: string) {
  return session.records.write(async (batch): Promise<Edit[]> => {
    const [parent] = await selectRecordsById(batch.sql, transactionTable, [id]);
    const parentContent = parent && describeContent(parent);
    if (action === 'delete' && parent && !parent.deleted) {
      await batch.remove(transactionTable, [id]);
      return [{ content: describeContent({ ...parent, deleted: true }), parentContent }];
    }
    await batch.save(transactionTable, [createExpense(id, note)]);
    return [{ content: describeContent({ id, note, deleted: false }), parentContent }];
  });
}

async function runCommand(device: FaultyDevice, command: Command, note: string): Promise<Edit[]> {
  const { session, platform } = device;
  switch (command.action) {
    case 'edit':
    case 'delete':
      // A write rejects only when it was not committed.
      return applyEdit(session, command, note).catch(() => []);
    case 'sync':
      await device.runInBackground(session.sync.syncNow());
      break;
    case 'startSync':
      void device.runInBackground(session.sync.syncNow());
      break;
    case 'toggleOnline':
      platform.isOnline.setValue(!platform.isOnline.getValue());
      break;
    case 'loseResponse':
      device.loseNextResponse();
      break;
    case 'crash':
      device.crashAfter(command.stepCount);
      break;
    case 'changeClock':
      platform.clock.setTime(platform.clock.getTime() + command.clockOffsetMs);
  }
  return [];
}

async function startDevice(connection: DeviceConnection, index: number): Promise<FaultyDevice> {
  const platform = createFakePlatform();
  platform.isOnline.setValue(true);
  platform.clock.setTime(platform.clock.getTime() + (CLOCK_OFFSETS_MS[index] ?? 0));
  // Device ids break ties, so a seed is reproducible only with fixed ids.
  await platform.storage.setItem('device/id', createDeterministicId('device', index));
  const device = await startFaultyDevice(platform, connection);
  await completeOnboarding(device.session, {
    baseCurrency: 'SGD',
    firstAccount: null,
    usageStats: false,
    defaultNames: en.auth.defaults,
  });
  return device;
}

async function readDeviceState({ database, storage }: Session) {
  const tables = await Promise.all(
    PERSONAL_TABLES.map(table => selectRecords(database, table, 'ORDER BY id')),
  );
  return {
    records: tables.flat().map(({ changeId, ...record }) => record),
    queue: await listQueuedChanges(storage),
  };
}

/** Returns the edits that no later edit was based on, and that are neither current nor restorable. */
async function findLostEdits(session: Session, edits: readonly Edit[]): Promise<Edit[]> {
  const currentRecords = await selectRecordsById(session.database, transactionTable, RECORD_IDS);
  const restorableRecords = (await listConflicts(session)).map(conflict => ({
    ...JSON.parse(conflict.losingFields),
    id: conflict.recordId,
    deleted: conflict.losingDeleted,
  }));
  const knownContents = new Set([
    ...[...currentRecords, ...restorableRecords].map(describeContent),
    ...edits.map(edit => edit.parentContent),
  ]);
  return edits.filter(edit => !knownContents.has(edit.content));
}

/** Runs `commands`, ends every fault, syncs, checks the invariants and returns the conflict count. */
export async function checkConvergence(
  connections: readonly DeviceConnection[],
  commands: readonly Command[],
): Promise<number> {
  const devices = await Promise.all(connections.map(startDevice));
  const edits: Edit[] = [];
  for (const [index, command] of commands.entries()) {
    for (const device of devices) {
      device.platform.clock.setTime(device.platform.clock.getTime() + command.elapsedMs);
      if (device.hasCrashed()) {
        await device.restart();
      }
    }
    const device = devices[command.deviceIndex] as FaultyDevice;
    edits.push(...(await runCommand(device, command, `edit ${index}`)));
    await yieldToEventLoop();
  }

  for (const device of devices) {
    await device.restart();
    device.platform.isOnline.setValue(true);
  }
  // The first round sends everything, and the second delivers it.
  for (const device of [...devices, ...devices]) {
    await device.session.sync.syncNow();
  }

  const { session } = devices[0] as FaultyDevice;
  const expectedState = { records: (await readDeviceState(session)).records, queue: [] };
  for (const device of devices) {
    expect(await readDeviceState(device.session)).toEqual(expectedState);
  }
  expect(expectedState.records.filter(record => record.isDirty)).toEqual([]);
  expect(await findLostEdits(session, edits)).toEqual([]);
  return (await listConflicts(session)).length;
}
