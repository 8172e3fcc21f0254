import { useEffect, useRef } from 'react';

/** Returns a ref for the FlashList of search results, which scrolls to the top when `query` or `filters` changes. */
export function useScrollReset(query, filters) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, filters]);
  return listRef;
}
