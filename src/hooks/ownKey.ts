import { useQueryClient } from '@tanstack/react-query';
import { findOwnKey, storeOwnKey } from '../services/aiData';
import { useLocalQuery } from './useLocalQuery';
import { useSessionMutation } from './useSessionMutation';

const QUERY_KEY = ['ownKeySuffix'];
const SUFFIX_LENGTH = 4;

/** The data is the last characters of the user's own key, or null without a key. */
export function useOwnKeySuffix() {
  return useLocalQuery({
    queryKey: QUERY_KEY,
    load: async session => (await findOwnKey(session))?.slice(-SUFFIX_LENGTH) ?? null,
  });
}

/** Null removes the key. */
export function useStoreOwnKey() {
  const queryClient = useQueryClient();
  return useSessionMutation(async (session, ownKey: string | null) => {
    await storeOwnKey(session, ownKey);
    await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  });
}
