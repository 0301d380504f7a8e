import { useEffect, useRef, useState } from 'react';
import type { ViewProps } from 'react-native';
import { steadyRows } from '@/lib/steady-rows';
import { rereadFromTop } from '@/services/rereads';
import type { PagedRead } from './usePagedList';

// A change must show within five seconds, even under a finger that never lifts.
const WHILE_PRESSED_MS = 3000;
const AFTER_MOVING_MS = 700;

interface SteadyRows<Item> {
  rows: Item[];
  /** New rows wait above the part that is scrolled to. */
  hasNewAbove: boolean;
  /** For the view around the list. */
  touchProps: ViewProps;
  onScroll(): void;
  /** Draws the latest rows at once, for a list that has been sent to its top. */
  release(): void;
}

interface SteadyRowsOptions<Item> {
  latest: Item[];
  keyOf(item: Item): string;
  /** How many rows are scrolled out of view. */
  countAbove(): number;
}

/** Keeps a reread from moving rows: any of them while the list is touched, and otherwise those scrolled past. */
export function useSteadyRows<Item>(
  { key, isPlaceholderData, hasMore }: PagedRead<Item>,
  { latest, keyOf, countAbove }: SteadyRowsOptions<Item>,
): SteadyRows<Item> {
  const listKey = `${key} ${isPlaceholderData}`;
  const [{ above, isTouched }, setHold] = useState({ above: 0, isTouched: false });
  const fixed = isTouched ? Infinity : above;
  const [drawn, setDrawn] = useState({ listKey, latest, fixed, rows: latest });
  if (drawn.listKey !== listKey || drawn.latest !== latest || drawn.fixed !== fixed) {
    const before = drawn.listKey === listKey ? drawn.rows : [];
    setDrawn({ listKey, latest, fixed, rows: steadyRows({ drawn: before, latest, fixed, hasMore, keyOf }) });
  }

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function restBelow(count: number): void {
    setHold({ above: count, isTouched: false });
    if (count === 0) rereadFromTop(key);
  }

  function holdFor(ms: number): void {
    if (!isTouched) setHold({ above, isTouched: true });
    clearTimeout(timer.current);
    timer.current = setTimeout(() => restBelow(countAbove()), ms);
  }
  const onPress = (): void => holdFor(WHILE_PRESSED_MS);
  const onMove = (): void => holdFor(AFTER_MOVING_MS);

  const { rows } = drawn;
  const drawnKeys = above > 0 && rows !== latest && new Set(rows.map(keyOf));
  return {
    rows,
    hasNewAbove: drawnKeys && latest.some((item) => !drawnKeys.has(keyOf(item))),
    touchProps: {
      onTouchStart: onPress,
      onTouchEnd: onMove,
      onTouchCancel: onMove,
      onPointerDown: onPress,
      onPointerMove: onMove,
      onPointerUp: onMove,
    },
    onScroll: onMove,
    release: () => restBelow(0),
  };
}
