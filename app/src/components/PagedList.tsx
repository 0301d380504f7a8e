import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PagedRead } from '@/hooks/usePagedList';
import { useSteadyRows } from '@/hooks/useSteadyRows';
import { classes } from '@/lib/classes';
import { JumpButton } from './JumpButton';
import { Box } from './plain';
import { QueryView, shownData, StaleBanner, useIsStale } from './QueryView';
import { RecyclingList } from './RecyclingList';
import { ScrollBody, useBottomInset, usePullToRefresh } from './Screen';
import { RowsSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { SectionLabel } from './Text';

// Lets the last row scroll clear of the floating Add button.
const END_ROOM = 88;
const COLUMN = 'w-full max-w-[728px] self-center';
const NO_ROWS: never[] = [];

interface PagedListProps<Item> {
  ref?: Ref<FlashListRef<Item> | null>;
  list: PagedRead<Item>;
  /** The item's `id` unless given. */
  keyOf?(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  /** A heading, drawn wherever it differs from that of the row above. */
  groupOf?(item: Item): string;
  /** Scrolls with the rows, and stays through loading, empty and failed states. */
  header?: ReactNode;
  /** Stays where it is when the filters change, for a header that holds them. */
  keepsScroll?: boolean;
  empty: ReactNode;
}

const idOf = (item: unknown): string => String((item as { id: unknown }).id);

export function PagedList<Item>({
  ref,
  list,
  keyOf = idOf,
  renderItem,
  groupOf,
  header,
  keepsScroll,
  empty,
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const refreshControl = usePullToRefresh(list.refetch);
  const isStale = useIsStale(list);
  const scroller = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<FlashListRef<Item> | null, FlashListRef<Item> | null>(ref, () => scroller.current);
  const { rows, hasNewAbove, touchProps, onScroll, release } = useSteadyRows(list, {
    latest: shownData(list) ?? NO_ROWS,
    keyOf,
    countAbove: () => scroller.current?.getFirstVisibleIndex() ?? 0,
  });

  useEffect(() => {
    // The results of a new search or filter start at the top.
    if (!keepsScroll && scroller.current?.getAbsoluteLastScrollOffset())
      scroller.current.scrollToTop({ animated: false });
  }, [list.key, keepsScroll]);

  const renderRow = useCallback(
    ({ item, index }: { item: Item; index: number }) => {
      const above = rows[index - 1];
      const group = groupOf?.(item);
      const startsGroup = group !== undefined && (above === undefined || groupOf?.(above) !== group);
      return (
        <Box className={classes(COLUMN, 'pb-2')}>
          {startsGroup && (
            <SectionLabel className={classes('pb-2 pl-1', index > 0 && 'pt-3')}>{group}</SectionLabel>
          )}
          {renderItem(item, index)}
        </Box>
      );
    },
    [rows, groupOf, renderItem],
  );

  if (rows.length === 0) {
    return (
      <ScrollBody onRefresh={list.refetch}>
        {header}
        <QueryView query={list} skeleton={<RowsSkeleton />}>
          {() => (list.isPlaceholderData ? <RowsSkeleton /> : empty)}
        </QueryView>
      </ScrollBody>
    );
  }

  return (
    <Box className="flex-1">
      {isStale && (
        <Box className="w-full max-w-[760px] self-center px-4 pt-3">
          <StaleBanner query={list} />
        </Box>
      )}
      <View className="flex-1" collapsable={false} {...touchProps}>
        <RecyclingList
          ref={scroller}
          data={rows}
          keyExtractor={keyOf}
          renderItem={renderRow}
          ListHeaderComponent={header ? <Box className={classes(COLUMN, 'gap-5 pb-4')}>{header}</Box> : null}
          ListFooterComponent={list.isLoadingMore ? <Spinner className="py-4" /> : null}
          contentContainerStyle={{ padding: 16, paddingBottom: bottomInset + END_ROOM }}
          // New rows arrive at the top, and must be seen there.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={list.loadMore}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          onScroll={onScroll}
          keyboardShouldPersistTaps="handled"
        />
        {hasNewAbove && (
          <JumpButton
            towards="top"
            label={t('kit.newAbove')}
            onPress={() => {
              scroller.current?.scrollToTop({ animated: false });
              release();
            }}
          />
        )}
      </View>
    </Box>
  );
}
