import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { RecyclerViewManager } from '@shopify/flash-list/dist/recyclerview/RecyclerViewManager';
import type { ReactElement, Ref } from 'react';

// Just after its data shrinks, FlashList can still draw or measure a row that has gone, and then throws.
// https://github.com/Shopify/flash-list/issues/2440
RecyclerViewManager.prototype.getLayout = function (index) {
  return this.tryGetLayout(index) ?? { x: 0, y: 0, width: 0, height: 0 };
};

interface RecyclingListProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  renderItem(row: { item: Item; index: number }): ReactElement;
}

/** FlashList, safe for data that shrinks. */
export function RecyclingList<Item>({ renderItem, ...props }: RecyclingListProps<Item>) {
  return <FlashList {...props} renderItem={(row) => (row.item === undefined ? null : renderItem(row))} />;
}
