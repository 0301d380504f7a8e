import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and the `onLayout` that measures it. The width is 0 until then. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
