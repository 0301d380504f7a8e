import { type CaseDetail, type CaseDocument, countryName } from '@payments-admin/contract';
import { t } from 'i18next';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import { dotted, humanize } from '@/lib/text';

const FACTS = {
  kind: ({ kind }) => t(`compliance.kind.${kind}`),
  risk: ({ riskTier, score }) => dotted(t(`compliance.tier.${riskTier}`), String(score)),
  merchantId: ({ merchant }) => merchant.id,
  legalName: ({ merchant }) => merchant.legalName,
  tradingName: ({ merchant }) => merchant.tradingName,
  country: ({ merchant }) => countryName(merchant.country),
  status: ({ merchant }) => humanize(merchant.status),
  kycStatus: ({ merchant }) => humanize(merchant.kycStatus),
} satisfies Record<string, (record: CaseDetail) => string>;

export type CaseFact = keyof typeof FACTS;

export interface CaseChanges {
  facts: CaseFact[];
  reasons: string[];
  /** Those that are new or replaced. */
  documents: (CaseDocument & { change: 'added' | 'replaced' })[];
  /** Every change in words, with what was taken away. */
  lines: string[];
}

export function changesSince(reviewed: CaseDetail, current: CaseDetail): CaseChanges {
  const facts = (Object.keys(FACTS) as CaseFact[]).filter(
    (fact) => FACTS[fact](reviewed) !== FACTS[fact](current),
  );
  const reasons = difference(current.reasons, reviewed.reasons);
  const documents = current.documents.flatMap((document): CaseChanges['documents'] => {
    const seen = reviewed.documents.find(({ id }) => id === document.id);
    return seen?.sha256 === document.sha256 ? [] : [{ ...document, change: seen ? 'replaced' : 'added' }];
  });
  const lines = [
    ...documents.map(({ name, change }) => t(`compliance.review.document.${change}`, { name })),
    ...differenceBy(reviewed.documents, current.documents, 'id').map(({ name }) =>
      t('compliance.review.document.removed', { name }),
    ),
    ...reasons.map((reason) => t('compliance.review.reasonAdded', { reason })),
    ...difference(reviewed.reasons, current.reasons).map((reason) =>
      t('compliance.review.reasonRemoved', { reason }),
    ),
    ...facts.map((fact) =>
      t('kit.history.changed', {
        field: t(`compliance.review.facts.${fact}`),
        before: FACTS[fact](reviewed),
        after: FACTS[fact](current),
      }),
    ),
  ];
  return { facts, reasons, documents, lines };
}
