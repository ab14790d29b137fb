import { useFormatter } from '../../i18n/TranslatorProvider';

/** Returns a function that gives the plural count and the grouped number for a translation. */
export function useCountOptions() {
  const { formatCount } = useFormatter();
  return (count: number) => ({ count, formattedCount: formatCount(count) });
}
