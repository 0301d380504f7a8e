import { type ReactNode, useState } from 'react';
import { ActionBar, Button, type ButtonProps } from '@/components';

interface RecordAction extends Pick<ButtonProps, 'label' | 'variant' | 'disabled'> {
  sheet(props: { onClose(): void }): ReactNode;
}

/** Pinned buttons that each open a sheet. The sheet outlasts the buttons, which its own save may take away. */
export function RecordActions({ when = true, actions }: { when?: boolean; actions: RecordAction[] }) {
  const [open, setOpen] = useState<number>();
  return (
    <>
      {when && (
        <ActionBar>
          {actions.map(({ label, variant, disabled }, index) => (
            <Button
              key={label}
              writes
              label={label}
              variant={variant}
              disabled={disabled}
              onPress={() => setOpen(index)}
              className="flex-1"
            />
          ))}
        </ActionBar>
      )}
      {open !== undefined && actions[open]?.sheet({ onClose: () => setOpen(undefined) })}
    </>
  );
}
