import type { SqlReader } from '../database/Database';
import { type Profile, PROFILE_ID, profileSchema } from '../domain/records/profile';
import { defineRecordTable, findRecord } from './recordTable';

export const profileTable = defineRecordTable({
  entity: 'profile',
  tableName: 'profiles',
  schema: profileSchema,
});

/** Returns null until onboarding or the first sync has stored the profile. */
export function findProfile(reader: SqlReader): Promise<Profile | null> {
  return findRecord(reader, profileTable, PROFILE_ID);
}
