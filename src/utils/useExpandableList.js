import { useState } from 'react';

const EXPANSION_STEP = 20;

/** Shows the first `initialCount` items, and more on request. One item is never hidden alone. */
export function useExpandableList(items, initialCount) {
  const [limit, setLimit] = useState(initialCount);
  const shownCount = items.length <= limit + 1 ? items.length : limit;
  return {
    shownItems: items.slice(0, shownCount),
    remainingItems: items.slice(shownCount),
    showMore: () => setLimit(limit + EXPANSION_STEP),
  };
}
