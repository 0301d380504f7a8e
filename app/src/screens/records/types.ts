import type { ComponentProps } from 'react';
import type { RowCard } from '@/components';
import type { things } from '@/locales/en/records';

/** A kind of record, as the audit log and the strings name it. */
export type Thing = keyof typeof things;

export type Row = Pick<
  ComponentProps<typeof RowCard>,
  'leading' | 'title' | 'value' | 'meta' | 'badge' | 'unread'
>;

export interface RecordProps<Item> {
  record: Item;
}

/** A form adds a record, or edits the one that it is given. */
export interface RecordFormProps<Item> {
  record?: Item;
  onClose(): void;
  onAdded?(id: string): void;
}
