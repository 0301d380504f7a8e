import { type ComponentProps, useState } from 'react';
import { RowGroup } from '../Card';
import { MenuRow } from '../MenuRow';
import { Sheet, useSheet } from './Sheet';

type SheetAction = ComponentProps<typeof MenuRow>;

/** A list of actions. The chosen one runs after `onClose`, so it may open another sheet. */
export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: SheetAction[];
  onClose(): void;
}) {
  const [chosen, setChosen] = useState<SheetAction>();
  const sheet = useSheet(() => {
    onClose();
    chosen?.onPress?.();
  });

  return (
    <Sheet control={sheet} title={title}>
      <RowGroup>
        {items.map((item) => (
          <MenuRow
            key={item.title}
            {...item}
            onPress={() => {
              setChosen(item);
              sheet.close();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
