import { useCallback, useEffect, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';

/** Centres the current entry of a `ScrollView` when it is out of sight. Entries must be its direct children. */
export function useKeepInView(current: string) {
  const ref = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  const [entries, setEntries] = useState<Partial<Record<string, LayoutRectangle>>>({});
  const entry = entries[current];

  useEffect(() => {
    if (!entry || !height) return;
    const top = entry.y - offset.current;
    if (top >= 0 && top + entry.height <= height) return;
    ref.current?.scrollTo({ y: Math.max(0, entry.y - (height - entry.height) / 2), animated: false });
  }, [entry, height]);

  const listeners: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => setHeight(nativeEvent.layout.height),
  };
  const onEntryLayout = useCallback(
    (name: string, layout: LayoutRectangle) => setEntries((known) => ({ ...known, [name]: layout })),
    [],
  );

  return { scrollProps: { ref, ...listeners }, onEntryLayout };
}
