import {
  type CaseDetail,
  type CaseKind,
  DecisionRequest,
  MIN_REJECTION_REASON,
} from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/api/refusal';
import { ActionBar, Button, FormSheet, Text, TextField, useSchemaForm } from '@/components';
import { useDecideCase } from '@/hooks/useCompliance';
import { dotted } from '@/lib/text';
import { ChangesBanner } from './review/ChangesBanner';
import { ChangesSheet } from './review/ChangesSheet';
import { useReview } from './review/useReview';

type Decision = DecisionRequest['decision'];

function effectOf(decision: Decision, kind: CaseKind) {
  if (kind === 'kyc') return `compliance.effect.${decision}Kyc` as const;
  return kind === 'aml' ? (`compliance.effect.${decision}Aml` as const) : 'compliance.effect.other';
}

interface DecisionSheetProps {
  record: CaseDetail;
  decision: Decision;
  draft: string;
  /** The evidence changed, so the officer must leave the sheet to look again. */
  onOvertaken(reason: string): void;
  onClose(): void;
}

function DecisionSheet({ record, decision, draft, onOvertaken, onClose }: DecisionSheetProps) {
  const { t } = useTranslation();
  const decide = useDecideCase(record.id);
  const { changes, version } = useReview(record);
  // The form holds this version, whatever is reread behind it.
  const form = useSchemaForm(DecisionRequest, { decision, reason: draft, version });
  const isRejection = decision === 'reject';

  const submit = (request: DecisionRequest) =>
    decide.mutateAsync(request).catch((error: unknown) => {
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
      onSubmit={submit}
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

export function CaseDecision({ record }: { record: CaseDetail }) {
  const { t } = useTranslation();
  const { hasChanged } = useReview(record);
  const [sheet, setSheet] = useState<Decision | 'changes'>();
  const [drafts, setDrafts] = useState({ approve: '', reject: '' });
  const begin = (decision: Decision): void => setSheet(hasChanged ? 'changes' : decision);
  const close = (): void => setSheet(undefined);
  // Approving an alert could be read as agreeing with it.
  const noteOf = (choice: Decision) => (record.kind === 'aml' ? t(`compliance.${choice}.aml`) : undefined);

  return (
    <>
      {record.status === 'open' && (
        <ActionBar>
          <Button
            writes
            variant="dangerTonal"
            label={t('compliance.reject.action')}
            note={noteOf('reject')}
            onPress={() => begin('reject')}
            className="flex-1"
          />
          <Button
            writes
            label={t('compliance.approve.action')}
            note={noteOf('approve')}
            onPress={() => begin('approve')}
            className="flex-1"
          />
        </ActionBar>
      )}
      {sheet === 'changes' && <ChangesSheet record={record} onClose={close} />}
      {(sheet === 'approve' || sheet === 'reject') && (
        <DecisionSheet
          record={record}
          decision={sheet}
          draft={drafts[sheet]}
          onOvertaken={(reason) => setDrafts({ ...drafts, [sheet]: reason })}
          onClose={close}
        />
      )}
    </>
  );
}
