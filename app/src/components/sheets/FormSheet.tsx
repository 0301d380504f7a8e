import { type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRefusal } from '@/api/refusal';
import { haptics } from '@/lib/haptics';
import { Banner } from '../Banner';
import { Button, OfflineNote } from '../Button';
import { type Form, showRefusal } from '../forms/form';
import { showToast } from '../Toast';
import { ButtonRow, CancelButton, Sheet, useSheet } from './Sheet';
import { StepUp } from './StepUp';

export interface FormSheetProps<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  title: string;
  subtitle?: string;
  children?: ReactNode;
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
  const { errors, isDirty, isSubmitting, isValid } = useFormState({ control: form.control });
  const [needsCode, setNeedsCode] = useState(false);
  const [isSaved, setSaved] = useState(false);
  // State would let the second tap of a double tap through.
  const isSending = useRef(false);
  const sheet = useSheet(() => {
    onClose();
    if (isSaved) onSaved?.();
  });

  const save = async (values: Output): Promise<void> => {
    try {
      await onSubmit(values);
      haptics.success();
      if (savedMessage) showToast(savedMessage);
      setSaved(true);
      sheet.close();
    } catch (error) {
      if (isRefusal(error, 'step_up_required')) setNeedsCode(true);
      else showRefusal(form, error);
    }
  };

  const submit = (): void => {
    if (isSending.current) return;
    isSending.current = true;
    setNeedsCode(false);
    void form
      .handleSubmit(save, haptics.failure)()
      .finally(() => (isSending.current = false));
  };

  const problem = errors.root?.message;
  const footer = needsCode ? (
    <Button variant="outlined" label={t('kit.back')} onPress={() => setNeedsCode(false)} />
  ) : (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      {!local && <OfflineNote />}
      <ButtonRow>
        <CancelButton />
        <Button
          writes={!local}
          variant={destructive ? 'danger' : 'filled'}
          label={submitLabel ?? t('kit.save')}
          busy={isSubmitting || isSaved}
          busyLabel={busyLabel ?? (submitLabel ? undefined : t('kit.saving'))}
          disabled={requireValid && !isValid}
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
