import type { CaseDocument, DocumentPages, ViewerOutcome } from '@payments-admin/contract';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '@/components';
import { nameType } from './describe';

export interface DocumentProps {
  document: CaseDocument;
  /** The officer has the file in front of them, or the reason why the file cannot be. */
  onOpened(): void;
}

interface DocumentProblemProps extends DocumentProps {
  problem: Exclude<ViewerOutcome | DocumentPages['problem'], 'shown' | null> | 'other_type';
  onRetry?(): void;
}

export function DocumentProblem({ document, problem, onOpened, onRetry }: DocumentProblemProps) {
  const { t } = useTranslation();
  const mayPass = problem === 'unavailable' || problem === 'unfinished';
  const countAsOpened = useEffectEvent(onOpened);
  useEffect(() => {
    // That one is the connection's fault, and says nothing of the file.
    if (problem !== 'unavailable') countAsOpened();
  }, [problem]);

  return (
    <EmptyState
      icon="document-lock-outline"
      tone="warning"
      title={t('compliance.documents.problem')}
      hint={t(`compliance.documents.${problem}`, { type: nameType(document.contentType) })}
      action={
        mayPass &&
        onRetry && <Button variant="tonal" icon="refresh" label={t('kit.retry')} onPress={onRetry} />
      }
    />
  );
}
