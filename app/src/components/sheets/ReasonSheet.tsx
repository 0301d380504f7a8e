import { anyText, Reason } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '../forms/form';
import { TextField } from '../forms/TextField';
import { Text } from '../Text';
import type { ActionSheetProps } from './ConfirmSheet';
import { FormSheet } from './FormSheet';

interface ReasonSheetProps extends ActionSheetProps {
  /** Gets the trimmed reason, which is empty if an optional one was left out. */
  onConfirm(reason: string): Promise<unknown>;
  optional?: boolean;
  /** A stricter rule than "not blank", with a hint that states it. */
  rule?: z.ZodType<string, string>;
  hint?: string;
}

/** Confirms an action that is recorded with a reason. It cannot be confirmed until the reason will do. */
export function ReasonSheet({
  message,
  confirmLabel,
  onConfirm,
  optional,
  rule,
  hint,
  children,
  ...sheet
}: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(z.object({ reason: rule ?? (optional ? anyText(1000) : Reason) }), {
    reason: '',
  });
  return (
    <FormSheet
      form={form}
      requireValid
      submitLabel={confirmLabel}
      onSubmit={({ reason }) => onConfirm(reason)}
      {...sheet}
    >
      {message ? <Text color="neutral">{message}</Text> : null}
      {children}
      <TextField
        control={form.control}
        name="reason"
        label={t('kit.reason')}
        hint={hint ?? t('kit.reasonHint')}
        optional={optional}
        multiline
      />
    </FormSheet>
  );
}
