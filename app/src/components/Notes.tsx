import { NewNote, type Note } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type NotedRecord, useAddNote, useNotes } from '@/hooks/useNotes';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { Button } from './Button';
import { EmptyCard, Labelled, RowGroup } from './Card';
import { useSchemaForm } from './forms/form';
import { TextField } from './forms/TextField';
import { QueryView } from './QueryView';
import { FormSheet } from './sheets/FormSheet';
import { ShowMore } from './ShowMore';
import { BlocksSkeleton } from './Skeleton';
import { Text } from './Text';

function NoteSheet({ record, onClose }: { record: NotedRecord; onClose(): void }) {
  const { t } = useTranslation();
  const addNote = useAddNote(record);
  const form = useSchemaForm(NewNote, { body: '' });
  return (
    <FormSheet
      form={form}
      title={t('notes.add')}
      savedMessage={t('notes.added')}
      onSubmit={addNote.mutateAsync}
      onClose={onClose}
    >
      <TextField
        multiline
        control={form.control}
        name="body"
        label={t('notes.note')}
        hint={t(`notes.readers.${record.on}`)}
      />
    </FormSheet>
  );
}

const NoteRow = ({ note: { body, adminName, createdAt } }: { note: Note }) => (
  <View className="gap-1 px-4 py-3">
    <Text selectable variant="label" weight="medium">
      {body}
    </Text>
    <Text variant="caption">{dotted(adminName, formatDateTime(createdAt))}</Text>
  </View>
);

/** What staff have written on a record, newest first. It goes inside a `ScrollBody`. */
export function Notes(record: NotedRecord) {
  const { t } = useTranslation();
  const notes = useNotes(record);
  const [isAdding, setAdding] = useState(false);

  return (
    <Labelled
      label={t('notes.title')}
      action={
        <Button
          writes
          compact
          variant="text"
          icon="add"
          label={t('notes.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryView
        quiet
        query={notes}
        skeleton={<BlocksSkeleton heights={[52]} />}
        empty={<EmptyCard>{t('notes.none')}</EmptyCard>}
      >
        {(items) => (
          <RowGroup>
            {items.map((note) => (
              <NoteRow key={note.id} note={note} />
            ))}
            {notes.hasMore && <ShowMore list={notes} />}
          </RowGroup>
        )}
      </QueryView>
      {isAdding && <NoteSheet record={record} onClose={() => setAdding(false)} />}
    </Labelled>
  );
}
