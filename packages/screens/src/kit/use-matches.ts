import { fold } from '@fsc/domain/search/fold';
import { useMemo } from 'react';
import type { Option } from './choice';

/** Folding thousands of options is left until the first letter is typed, and done once. */
export function useMatches<Item extends Option<string>>(
  options: readonly Item[],
  query: string,
): readonly Item[] {
  const isSearching = fold(query) !== '';
  const texts = useMemo(
    () => (isSearching ? options.map(({ label, detail }) => fold(label + (detail ?? ''))) : []),
    [options, isSearching],
  );
  return useMemo(() => {
    if (!isSearching) return options;
    const words = query.split(/\s+/).map(fold);
    return options.filter((_option, index) => words.every((word) => texts[index]?.includes(word)));
  }, [options, texts, query, isSearching]);
}
