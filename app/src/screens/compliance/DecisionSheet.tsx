import {
  type CaseDetail,
  type CaseKind,
  DecisionRequest,
  MIN_REJECTION_REASON,
} from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/refusal';
import { FormSheet, Text, TextField, useSchemaForm } from '@/components';
import { useDecideCase } from '@/hooks/useCompliance';
import { dotted } from '@/lib/text';
import { useSignedIn } from '@/stores/session';
import { ChangesBanner } from './review/ChangesBanner';
import { useReview } from './review/useReview';

export type Decision = DecisionRequest['decision'];

function effectOf(decision: Decision, kind: CaseKind) {
  if (kind === 'kyc') return `compliance.effect.${decision}Kyc` as const;
  return kind === 'aml' ? (`compliance.effect.${decision}Aml` as const) : 'compliance.effect.other';
}

interface DecisionSheetProps {
  record: CaseDetail;
  decision: Decision;
  draft: string;
  /** The case changed, so the officer must leave the sheet to look again. */
  onOvertaken(reason: string): void;
  onDecided(): void;
  onClose(): void;
}

export function DecisionSheet({
  record,
  decision,
  draft,
  onOvertaken,
  onDecided,
  onClose,
}: DecisionSheetProps) {
  const { t } = useTranslation();
  const decide = useDecideCase(record.id);
  const { changes, version } = useReview(record);
  const form = useSchemaForm(DecisionRequest, { decision, reason: draft });
  const isRejection = decision === 'reject';
  const { user } = useSignedIn();
  const colleague = record.assigneeId === user.id ? null : record.assigneeName;

  const submit = (request: DecisionRequest) =>
    decide.mutateAsync({ ...request, version }).catch((error: unknown) => {
      if (isRefusal(error, 'conflict')) {
        onOvertaken(request.reason ?? '');
        // The reason is kept for the next opening, so leaving need not ask about it.
        form.reset(form.getValues());
      }
      throw error;
    });

  return (
    <FormSheet
      requireValid
      form={form}
      destructive={isRejection}
      title={t(`compliance.${decision}.question`)}
      subtitle={dotted(t(`compliance.kind.${record.kind}`), record.merchantName)}
      submitLabel={t(`compliance.${decision}.action`)}
      savedMessage={t(`compliance.${decision}.done`)}
      warn={() => (colleague ? t('compliance.holder.decideAnyway', { name: colleague }) : undefined)}
      onSubmit={submit}
      onSaved={onDecided}
      onClose={onClose}
    >
      <ChangesBanner changes={changes} />
      <Text color="neutral">{t(effectOf(decision, record.kind))}</Text>
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('kit.reason')}
        optional={!isRejection}
        hint={
          isRejection ? t('compliance.rejectionHint', { least: MIN_REJECTION_REASON }) : t('kit.reasonHint')
        }
      />
    </FormSheet>
  );
}
