import { useState } from 'react';

/**
 * A `key` that remounts a list, and so scrolls it to the top, once the rows for `filter`
 * have loaded. FlashList throws if it mounts with placeholder rows that then shrink.
 */
export function useListKey(
  filter: unknown,
  { isPlaceholderData }: { isPlaceholderData: boolean },
): string {
  const filterKey = JSON.stringify(filter);
  const [listKey, setListKey] = useState(filterKey);
  if (!isPlaceholderData && listKey !== filterKey) {
    setListKey(filterKey);
  }
  return listKey;
}
