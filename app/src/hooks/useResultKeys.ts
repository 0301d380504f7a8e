import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';

const STEPS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

interface ResultKeysOptions<Item> {
  items: Item[] | undefined;
  /** Changes with the search, whose results then start from the top. */
  searchKey: string;
  onOpen(item: Item): void;
}

interface ResultKeys<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** The row that Enter would open. */
  pointedId: string | undefined;
  fieldProps: Pick<TextInputProps, 'onKeyPress' | 'onChange' | 'blurOnSubmit'>;
}

/** Lets the arrow keys walk a search's rows, and Enter open one, while the caret stays in the box. */
export function useResultKeys<Item extends { id: string }>({
  items = [],
  searchKey,
  onOpen,
}: ResultKeysOptions<Item>): ResultKeys<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [pointedId, setPointedId] = useState<string>();

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const onKeyPress: TextInputProps['onKeyPress'] = (event) => {
    const { key, isComposing } = event.nativeEvent as { key: string; isComposing?: boolean };
    // An input method uses these same keys to choose among its candidates.
    if (isComposing) return;
    const at = items.findIndex(({ id }) => id === pointedId);
    const step = STEPS[key];

    if (step) {
      event.preventDefault();
      const index = Math.min(at + step, items.length - 1);
      setPointedId(items[index]?.id);
      if (index >= 0) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    } else if (key === 'Enter' && items[at]) {
      event.preventDefault();
      onOpen(items[at]);
    }
  };

  return {
    listRef,
    pointedId,
    fieldProps: {
      onKeyPress,
      onChange: () => setPointedId(undefined),
      // A phone's Search key puts its keyboard away. In a browser the arrows must still work after Enter.
      blurOnSubmit: Platform.OS !== 'web',
    },
  };
}
