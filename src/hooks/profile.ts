import { findProfile } from '../repositories/profileRepository';
import { completeOnboarding } from '../services/onboarding';
import { updateProfile } from '../services/profile';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

/** For the app's root; screens call `useProfile`. */
export function useProfileQuery() {
  return useLocalQuery({
    queryKey: ['profile'],
    tableNames: ['profiles'],
    load: ({ database }) => findProfile(database),
  });
}

export function useUpdateProfile() {
  return useSessionMutation(updateProfile);
}

export function useCompleteOnboarding() {
  return useSessionMutation(completeOnboarding);
}
