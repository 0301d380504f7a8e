import { useState } from 'react';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import { type Option, OptionSheet } from './sheets/OptionSheet';

interface OptionChipProps<Value> {
  label: string;
  icon?: IconName;
  selected?: boolean;
  /** The sheet's. */
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onChoose(value: Value): void;
  /** Once the sheet has gone, and another may open. */
  onClose?(): void;
}

/** A chip that opens an `OptionSheet`. */
export function OptionChip<Value>({ label, icon, selected, onClose, ...sheet }: OptionChipProps<Value>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip opens label={label} icon={icon} selected={selected} onPress={() => setOpen(true)} />
      {isOpen && (
        <OptionSheet
          {...sheet}
          onClose={() => {
            setOpen(false);
            onClose?.();
          }}
        />
      )}
    </>
  );
}
