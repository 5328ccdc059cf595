import { useEffect } from 'react';
import { useStores } from '@/store';

/** Reads the stored groups when the first screen that shows them opens. */
export function useLoadResults() {
  const { results } = useStores();
  useEffect(() => {
    results.load();
  }, [results]);
}
