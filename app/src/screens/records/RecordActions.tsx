import { type ReactNode, useState } from 'react';
import { ActionBar, Button } from '@/components';

export interface RecordAction {
  label: string;
  destructive?: boolean;
  disabled?: boolean;
  /** A `ConfirmSheet` or `ReasonSheet` can take these props as they are. */
  sheet(props: { title: string; destructive?: boolean; onClose(): void }): ReactNode;
}

/** Pinned buttons that each open a sheet. The sheet outlasts the buttons, which its own save may take away. */
export function RecordActions({ when = true, actions }: { when?: boolean; actions: RecordAction[] }) {
  const [open, setOpen] = useState<number>();
  const opened = open === undefined ? undefined : actions[open];
  return (
    <>
      {when && (
        <ActionBar>
          {actions.map(({ label, destructive, disabled }, index) => (
            <Button
              key={label}
              writes
              label={label}
              variant={destructive ? 'dangerTonal' : undefined}
              disabled={disabled}
              onPress={() => setOpen(index)}
              className="flex-1"
            />
          ))}
        </ActionBar>
      )}
      {opened?.sheet({
        title: opened.label,
        destructive: opened.destructive,
        onClose: () => setOpen(undefined),
      })}
    </>
  );
}
