import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';
import { type ReactElement, type Ref, useCallback } from 'react';
import { Platform } from 'react-native';
import { ListCell } from './plain';

// Just after its data shrinks, FlashList can still draw or measure a row that has gone, and then throws.
// https://github.com/Shopify/flash-list/issues/2440
RecyclerViewManager.prototype.getLayout = function (index) {
  return this.tryGetLayout(index) ?? { x: 0, y: 0, width: 0, height: 0 };
};

// By default it fills the first screen two rows at a time, and measures everything after each pair.
const FIRST_DRAW = { initialDrawBatchSize: 32 };

// Most of what a browser spends on recycling is the same for one row or three, so it recycles every other frame.
const PACE = Platform.OS === 'web' && { scrollEventThrottle: 30, drawDistance: 350 };

interface RecyclingListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem(row: { item: Item; index: number }): ReactElement;
}

/** FlashList, safe for data that shrinks. */
export function RecyclingList<Item>({ renderItem, ...props }: RecyclingListProps<Item>) {
  const renderPresent = useCallback(
    (row: { item: Item; index: number }) => (row.item === undefined ? null : renderItem(row)),
    [renderItem],
  );
  return (
    <FlashList
      CellRendererComponent={ListCell}
      overrideProps={FIRST_DRAW}
      {...PACE}
      {...props}
      renderItem={renderPresent}
    />
  );
}
