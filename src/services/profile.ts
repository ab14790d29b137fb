import { PROFILE_ID, type ProfileFields } from '../domain/records/profile';
import { profileTable } from '../repositories/profileRepository';
import type { Session } from './session';

export function updateProfile(
  { records }: Session,
  changes: Partial<ProfileFields>,
): Promise<void> {
  return records.write(batch => batch.update(profileTable, PROFILE_ID, changes));
}
