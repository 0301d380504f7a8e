import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Paging, RecordReader } from '@/api/records/records.api';
import {
  EmptyState,
  FieldFrame,
  type FieldProps,
  PagedList,
  PickerBox,
  RowCard,
  SearchField,
  Sheet,
  useSheet,
} from '@/components';
import { useRecords } from '@/hooks/useRecords';
import type { Thing } from './types';

interface Named {
  id: string;
  name: string;
}

interface Picking<Item> {
  thing: Thing;
  source: RecordReader<Item, Paging & { q?: string }>;
  /** The line under a name. */
  describe(item: Item): string;
}

function PickerSheet<Item extends Named>({
  thing,
  source,
  describe,
  onChoose,
  onClose,
}: Picking<Item> & { onChoose(item: Item): void; onClose(): void }) {
  const { t } = useTranslation();
  const sheet = useSheet(onClose);
  const [q, setSearch] = useState('');

  return (
    <Sheet tall control={sheet} title={t(`things.${thing}.title`)}>
      <View className="px-4">
        <SearchField label={t('kit.search')} value={q} onSearch={setSearch} />
      </View>
      <PagedList
        list={useRecords(source, { q: q || undefined })}
        empty={<EmptyState icon="search-outline" title={t(q ? 'kit.noMatches' : `things.${thing}.empty`)} />}
        renderItem={(item) => (
          <RowCard
            title={item.name}
            meta={describe(item)}
            onPress={() => {
              onChoose(item);
              sheet.close();
            }}
          />
        )}
      />
    </Sheet>
  );
}

/** Holds another record's id, and shows its name. `initialName` names the one that the form starts with. */
export function RecordField<Item extends Named, Values extends FieldValues, Output>({
  control,
  name,
  thing,
  source,
  describe,
  initialName,
  onChoose,
  ...frame
}: FieldProps<Values, Output> &
  Picking<Item> & { initialName?: string | null; onChoose?(item: Item): void }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState<Named>();
  const shown = picked?.id === field.value ? picked?.name : initialName;
  const choose = (item?: Item): void => {
    setPicked(item);
    field.onChange(item?.id ?? null);
    field.onBlur();
    if (item) onChoose?.(item);
  };

  return (
    <FieldFrame {...frame} error={fieldState.error?.message}>
      <PickerBox
        label={frame.label}
        shown={(field.value && shown) ?? undefined}
        isInvalid={fieldState.invalid}
        onPress={() => setOpen(true)}
        onClear={frame.optional ? () => choose() : undefined}
      />
      {isOpen && (
        <PickerSheet<Item>
          thing={thing}
          source={source}
          describe={describe}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
