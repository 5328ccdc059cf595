import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Covers the app briefly after each navigation, so that the second tap of a
 * double tap cannot press a control, such as Delete, that has just appeared.
 */
export function DoubleTapGuard({ navigationRef }) {
  const [isActive, setIsActive] = useState(false);

  useEffect(() => {
    let timer;
    const unsubscribe = navigationRef.addListener('state', () => {
      setIsActive(true);
      clearTimeout(timer);
      timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [navigationRef]);

  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
