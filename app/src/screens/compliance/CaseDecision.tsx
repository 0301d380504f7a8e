import type { CaseDetail } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, Button } from '@/components';
import { type Decision, DecisionSheet } from './DecisionSheet';
import { NextCase } from './NextCase';
import { ChangesSheet } from './review/ChangesSheet';
import { useReview } from './review/useReview';

export function CaseDecision({ record }: { record: CaseDetail }) {
  const { t } = useTranslation();
  const { hasChanged } = useReview(record);
  const [sheet, setSheet] = useState<Decision | 'changes'>();
  const [drafts, setDrafts] = useState({ approve: '', reject: '' });
  const [hasDecided, setHasDecided] = useState(false);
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
      {hasDecided && record.newsAt === null && <NextCase decided={record} />}
      {sheet === 'changes' && <ChangesSheet record={record} onClose={close} />}
      {(sheet === 'approve' || sheet === 'reject') && (
        <DecisionSheet
          record={record}
          decision={sheet}
          draft={drafts[sheet]}
          onOvertaken={(reason) => setDrafts({ ...drafts, [sheet]: reason })}
          onDecided={() => setHasDecided(true)}
          onClose={close}
        />
      )}
    </>
  );
}
