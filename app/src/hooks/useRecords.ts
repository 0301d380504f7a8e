import type { Page } from '@payments-admin/contract';
import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import type { Amend, Write } from '@/api/intention';
import type { Identified, Paging, RecordReader } from '@/api/records/records.api';
import { keyOf } from '@/services/query-cache';
import { usePagedList } from './usePagedList';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useRecords = <Item, Filters extends Paging>(
  source: RecordReader<Item, Filters>,
  filters: NoInfer<Filters>,
) => usePagedList(source.list, filters, { persist: !('q' in filters && filters.q) });

/** Starts from the record's row in a loaded list, so that it opens at once, and offline too. */
export function useRecord<Item extends Identified>(source: RecordReader<Item, never>, id: string) {
  const cache = useQueryClient().getQueryCache();
  const newestRow = () => {
    const rows = cache.findAll({ queryKey: [source.list.endpoint.path] }).flatMap(({ state }) => {
      const pages = (state.data as InfiniteData<Page<Item>> | undefined)?.pages ?? [];
      const item = pages.flatMap(({ items }) => items).find((row) => row.id === id);
      return item ? [{ item, readAt: state.dataUpdatedAt }] : [];
    });
    return maxBy(rows, 'readAt');
  };

  return useRead(
    source.read,
    { id },
    {
      initialData: () => newestRow()?.item,
      initialDataUpdatedAt: () => newestRow()?.readAt,
      persist: true,
    },
  );
}

/** A write whose reply is the record as it then stands. */
export const useRecordWrite = <Item extends Identified, Input>(
  source: Pick<RecordReader<Item>, 'read'>,
  write: Write<Input, Item>,
  amend?: Amend<Input, Item>,
) => useWrite(write, { amend, replyKey: ({ id }) => keyOf(source.read, { id }) });
