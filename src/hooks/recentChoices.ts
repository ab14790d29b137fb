import { z } from 'zod';
import { removeDuplicates } from '../domain/collections';
import { useStoredValue, useStoreValue } from './useStoredValue';

const MAX_RECENT_CHOICE_COUNT = 5;
const choicesSchema = z.array(z.string());

/** The latest choices of a picker on this device, most recent first. */
export function useRecentChoices(pickerName: 'currency' | 'category' | 'account') {
  const entry = { key: `settings/recent-${pickerName}`, schema: choicesSchema, defaultValue: [] };
  const { data: recentChoices = [], isLoading } = useStoredValue(entry);
  const { mutate: storeChoices } = useStoreValue(entry);
  return {
    recentChoices,
    isLoading,
    recordChoice: (choice: string) =>
      storeChoices(removeDuplicates([choice, ...recentChoices]).slice(0, MAX_RECENT_CHOICE_COUNT)),
  };
}
