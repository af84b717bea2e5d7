import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Returns whether the content has scrolled past `offsetY`, and the `onScroll` that tracks it. */
export function useScrollThreshold(offsetY: number): [boolean, ScrollViewProps['onScroll']] {
  const [isPastOffset, setIsPastOffset] = useState(false);
  return [
    isPastOffset,
    ({ nativeEvent }) => setIsPastOffset(nativeEvent.contentOffset.y >= offsetY),
  ];
}
