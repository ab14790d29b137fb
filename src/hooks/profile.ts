import { PROFILE_ID, type ProfileFields } from '../domain/records/profile';
import { findProfile, profileTable } from '../repositories/profileRepository';
import { completeOnboarding } from '../services/onboarding';
import { useLocalQuery, useSessionMutation } from './useLocalQuery';

/** For the app's root; screens call `useProfile`. */
export function useProfileQuery() {
  return useLocalQuery({
    queryKey: ['profile'],
    tableNames: ['profiles'],
    load: ({ database }) => findProfile(database),
  });
}

export function useUpdateProfile() {
  return useSessionMutation(({ records }, changes: Partial<ProfileFields>) =>
    records.write(batch => batch.update(profileTable, PROFILE_ID, changes)),
  );
}

export function useCompleteOnboarding() {
  return useSessionMutation(completeOnboarding);
}
