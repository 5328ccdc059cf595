import { memo, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { Illustration } from '@/components/molecules';
import { useStores } from '@/store';

// Each new print decodes a photo, which competes with the scan.
const SHUFFLE_INTERVAL_MS = 1200;
const PRINT_COUNT = 3;

/** A fan of recently scanned photos. */
export const ScannedPrints = memo(function ScannedPrints() {
  const { scan } = useStores();
  const isMotionReduced = useReducedMotion();
  const [uris, setUris] = useState([]);

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const timer = setInterval(() => {
      const uri = scan.progress.currentAsset?.uri;
      if (!uri) return;
      setUris(previousUris =>
        [...new Set([uri, ...previousUris])].slice(0, PRINT_COUNT),
      );
    }, SHUFFLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [scan, isMotionReduced]);

  return <Illustration isFan uris={uris} />;
});
