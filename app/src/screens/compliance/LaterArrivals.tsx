import type { CaseDetail, LaterArrival } from '@payments-admin/contract';
import { t } from 'i18next';
import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { ActionBar, Button, Labelled, MenuRow, ReasonSheet, RowGroup } from '@/components';
import { useAcknowledgeNews } from '@/hooks/useCompliance';
import { formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { DocumentRow } from './documents/DocumentRow';

function wordsFor(arrival: Exclude<LaterArrival, { type: 'document' }>): { title: string; hint?: string } {
  switch (arrival.type) {
    case 'reason':
      return { title: arrival.reason };
    case 'risk':
      return {
        title: dotted(
          t(`compliance.tier.${arrival.riskTier}`),
          t('compliance.scoreOutOf', { score: arrival.score }),
        ),
      };
    case 'subject':
      return {
        title: t('compliance.later.moved'),
        hint: dotted(t(`compliance.kind.${arrival.kind}`), arrival.merchantId),
      };
    case 'verdict':
      return {
        title: t('compliance.decidedBy', {
          status: t(`compliance.status.${arrival.status}`),
          name: t('compliance.thePlatform'),
        }),
        hint: dotted(arrival.by, arrival.reason && `“${arrival.reason}”`),
      };
    case 'undated':
      return { title: t('compliance.later.undated'), hint: t('compliance.later.undatedHint') };
  }
}

function ArrivalRow({ caseId, arrival }: { caseId: string; arrival: LaterArrival }) {
  const date = formatDateTime(arrival.at);
  if (arrival.type === 'document') {
    const mark = arrival.replaces ? t('compliance.later.replacement') : undefined;
    return <DocumentRow caseId={caseId} document={arrival.document} date={date} mark={mark} />;
  }
  const { title, hint } = wordsFor(arrival);
  return (
    <MenuRow
      icon={arrival.isWorse ? 'flag-outline' : 'information-circle-outline'}
      tone={arrival.isWorse ? 'danger' : 'neutral'}
      title={title}
      hint={dotted(date, hint)}
    />
  );
}

/** What the platform sent after the decision, newest first. */
export function LaterArrivals({ record: { id, later } }: { record: CaseDetail }) {
  if (later.length === 0) return null;
  return (
    <Labelled label={t('compliance.later.title')}>
      <RowGroup>
        {orderBy(later, 'at', 'desc').map((arrival, index) => (
          <ArrivalRow key={index} caseId={id} arrival={arrival} />
        ))}
      </RowGroup>
    </Labelled>
  );
}

function AcknowledgeSheet({ record, onClose }: { record: CaseDetail; onClose(): void }) {
  const acknowledge = useAcknowledgeNews(record.id);
  // News that arrives behind the sheet has not been read.
  const [version] = useState(record.version);
  return (
    <ReasonSheet
      optional
      title={t('compliance.later.question')}
      message={t('compliance.later.effect')}
      confirmLabel={t('compliance.review.done')}
      savedMessage={t('compliance.later.done')}
      onConfirm={(reason) => acknowledge.mutateAsync({ reason, version })}
      onClose={onClose}
    />
  );
}

export function NewsActions({ record }: { record: CaseDetail }) {
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {record.newsAt !== null && (
        <ActionBar>
          <Button
            writes
            label={t('compliance.later.acknowledge')}
            onPress={() => setAsking(true)}
            className="flex-1"
          />
        </ActionBar>
      )}
      {isAsking && <AcknowledgeSheet record={record} onClose={() => setAsking(false)} />}
    </>
  );
}
