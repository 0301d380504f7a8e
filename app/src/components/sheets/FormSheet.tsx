import { RECORD_CHANGED } from '@payments-admin/contract';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '@/api/refusal';
import { useIsSteady } from '@/hooks/useIsSteady';
import type { Seen } from '@/hooks/useSeen';
import { haptics } from '@/lib/haptics';
import { Banner } from '../Banner';
import { Button, OfflineNote } from '../Button';
import { type Form, showRefusal, takeLatestDefaults } from '../forms/form';
import { showToast } from '../Toast';
import { ChangedMeanwhile } from './ChangedMeanwhile';
import { ButtonRow, CancelButton, Sheet, useSheet } from './Sheet';
import { StepUp } from './StepUp';

export interface FormSheetProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  title: string;
  subtitle?: string;
  children?: ReactNode;
  /** The record that it acts on, from `useSeen`. */
  seen?: Seen;
  /** What the admin should know before these values are saved. They are then asked to tap again. */
  warn?(values: Output): Promise<string | undefined> | string | undefined;
  /** Shown under the warning. */
  warningActions?: ReactNode;
  /** Resolving closes the sheet. A refusal is shown at its field or above the buttons, and the values stay. */
  onSubmit(values: Output): Promise<unknown>;
  onClose(): void;
  /** Follows `onClose` if the form was saved: the place to navigate. */
  onSaved?(): void;
  submitLabel?: string;
  busyLabel?: string;
  /** The toast once it is saved. */
  savedMessage?: string;
  destructive?: boolean;
  /** Disables the submit button until the form is valid. */
  requireValid?: boolean;
  /** It sends nothing to the server, so it works offline. */
  local?: boolean;
}

export function FormSheet<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  children,
  seen,
  warn,
  warningActions,
  onSubmit,
  onClose,
  onSaved,
  submitLabel,
  busyLabel,
  savedMessage,
  destructive,
  requireValid,
  local,
}: FormSheetProps<Values, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting, isValid } = useFormState({ control: form.control });
  const [needsCode, setNeedsCode] = useState(false);
  // Not one of the form's errors, which would make it invalid until the next keystroke.
  const [problem, setProblem] = useState<string>();
  const [warning, setWarning] = useState<string>();
  const [isSaved, setSaved] = useState(false);
  // State would let the second tap of a double tap through.
  const isSending = useRef(false);
  const sheet = useSheet(() => {
    onClose();
    if (isSaved) onSaved?.();
  });

  const overtaken = seen?.earlier;
  const isSteady = [useIsSteady(overtaken), useIsSteady(warning)].every(Boolean);
  const followRecord = useEffectEvent(() => takeLatestDefaults(form));
  useEffect(() => {
    if (overtaken !== undefined) followRecord();
  }, [overtaken]);

  const save = async (values: Output): Promise<void> => {
    try {
      const due = await warn?.(values);
      setWarning(due);
      if (due !== undefined && due !== warning) return;
      await onSubmit(values);
      haptics.success();
      if (savedMessage) showToast(savedMessage);
      setSaved(true);
      sheet.close();
    } catch (error) {
      if (isRefusal(error, 'conflict')) seen?.onConflict();
      if (isRefusal(error, 'step_up_required')) setNeedsCode(true);
      else setProblem(showRefusal(form, error));
    }
  };

  const submit = (): void => {
    if (isSending.current) return;
    isSending.current = true;
    setNeedsCode(false);
    setProblem(undefined);
    void form
      .handleSubmit(save, haptics.failure)()
      .finally(() => (isSending.current = false));
  };

  const isExplained = problem === RECORD_CHANGED && overtaken !== undefined;
  const footer = needsCode ? (
    <Button variant="outlined" label={t('kit.back')} onPress={() => setNeedsCode(false)} />
  ) : (
    <>
      {seen && overtaken !== undefined && (
        <ChangedMeanwhile {...seen.target} before={overtaken} after={seen.record} />
      )}
      {warning && <Banner tone="warning" message={warning} />}
      {warning && warningActions}
      {problem && !isExplained && <Banner tone="danger" message={problem} />}
      {!local && <OfflineNote />}
      <ButtonRow>
        <CancelButton />
        <Button
          writes={!local}
          variant={destructive ? 'danger' : 'filled'}
          label={submitLabel ?? t(warning ? 'kit.saveAnyway' : 'kit.save')}
          busy={isSubmitting || isSaved}
          busyLabel={busyLabel ?? (submitLabel ? undefined : t('kit.saving'))}
          disabled={(requireValid && !isValid) || !isSteady}
          onPress={submit}
          className="flex-1"
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      control={sheet}
      title={title}
      subtitle={subtitle}
      dirty={isDirty && !local}
      busy={isSubmitting}
      footer={footer}
    >
      <View className={needsCode ? 'hidden' : 'gap-4'}>{children}</View>
      {needsCode && <StepUp onConfirmed={submit} />}
    </Sheet>
  );
}
