import { useState } from 'react';

/** Returns a view's size, null until measured, and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState(null);
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return [size, handleLayout];
}
