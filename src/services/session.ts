import type { Cloud } from '../cloud/Cloud';
import type { Database } from '../database/Database';
import { openDatabase } from '../database/openDatabase';
import { toCalendarDate } from '../domain/dates';
import { AppError } from '../domain/errors';
import type { Profile } from '../domain/records/profile';
import type { User } from '../domain/user';
import type { Platform } from '../platform/Platform';
import { recoverChanges } from '../repositories/changeQueue';
import { loadDeviceId } from '../repositories/deviceRepository';
import { settlementTable } from '../repositories/ledgerEntryRepository';
import { findProfile } from '../repositories/profileRepository';
import { PERSONAL_TABLES } from '../repositories/recordTables';
import { createRecordWriter, type RecordWriter } from '../repositories/recordWriter';
import { createUserStorage, type UserStorage } from '../repositories/userStorage';
import { createSyncEngine, type SyncEngine } from '../sync/syncEngine';

/** What an entry point passes to the app. */
export interface AppDependencies {
  platform: Platform;
  cloud: Cloud;
}

/** The signed-in user's open data. Every service takes it as its first parameter. */
export interface Session extends AppDependencies, User {
  deviceId: string;
  database: Database;
  storage: UserStorage;
  records: RecordWriter;
  /** Makes no request until it is started or asked to sync. */
  sync: SyncEngine;
}

/** Opens the local data of `user` without using the network. */
export async function openSession(dependencies: AppDependencies, user: User): Promise<Session> {
  const { platform } = dependencies;
  const deviceId = await loadDeviceId(platform.storage);
  const database = await openDatabase(platform.databaseFiles, user.userId);
  const storage = createUserStorage(platform.storage, user.userId);
  const records = createRecordWriter({ database, storage, deviceId, platform });
  await recoverChanges(database, storage, [...PERSONAL_TABLES, settlementTable]).catch(
    platform.crashReporter.reportError,
  );
  const localSession = { ...dependencies, ...user, deviceId, database, storage, records };
  return { ...localSession, sync: createSyncEngine(localSession) };
}

export function closeSession(session: Session): Promise<void> {
  session.sync.stop();
  return session.database.close();
}

export function getToday({ platform }: Pick<Session, 'platform'>): string {
  return toCalendarDate(platform.clock.getTime());
}

export async function getProfile({ database, userId }: Session): Promise<Profile> {
  const profile = await findProfile(database);
  if (!profile) {
    throw new AppError('recordNotFound', `User ${userId} has no profile`);
  }
  return profile;
}
