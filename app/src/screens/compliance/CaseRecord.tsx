import { type CaseDetail, countryName } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  EmptyCard,
  Fact,
  Hero,
  Icon,
  KycPill,
  Labelled,
  MerchantStatusPill,
  Notes,
  RowGroup,
  StatusPill,
  Text,
} from '@/components';
import { formatDate, formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { CaseHistory } from './CaseHistory';
import { CaseHolder } from './CaseHolder';
import { CaseRow, CaseStatusPill, TierPill } from './CaseRow';
import { DocumentRow } from './documents/DocumentRow';
import { LaterArrivals } from './LaterArrivals';
import type { CaseChanges, CaseFact } from './review/changes';
import { ChangesBanner } from './review/ChangesBanner';
import { useReview } from './review/useReview';

interface CaseProps {
  record: CaseDetail;
}

type MarkedProps = CaseProps & { changes: CaseChanges };

function CaseHero({ record }: CaseProps) {
  const { t } = useTranslation();
  return (
    <Hero
      label={t(`compliance.kind.${record.kind}`)}
      badge={<CaseStatusPill status={record.status} />}
      title={record.merchantName}
      caption={t('compliance.submitted', { date: formatDateTime(record.submittedAt) })}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="label" color="on-hero" tabular>
          {t('compliance.scoreOutOf', { score: record.score })}
        </Text>
        <TierPill tier={record.riskTier} />
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-on-hero/20">
        <View className="h-2 rounded-full bg-on-hero" style={{ width: `${record.score}%` }} />
      </View>
    </Hero>
  );
}

function Verdict({ record: { status, decidedByName, decidedAt, decisionReason } }: CaseProps) {
  const { t } = useTranslation();
  const who = t('compliance.decidedBy', {
    status: t(`compliance.status.${status}`),
    name: decidedByName ?? t('compliance.thePlatform'),
  });
  const more = dotted(decisionReason && `“${decisionReason}”`, decidedAt && formatDateTime(decidedAt));
  return (
    <Banner tone={status === 'approved' ? 'success' : 'warning'} title={more && who} message={more || who} />
  );
}

function MerchantSummary({ record: { merchant }, changes }: MarkedProps) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const marked = (fact: CaseFact, label: string): string =>
    changes.facts.includes(fact) ? t('compliance.review.marked', { label }) : label;
  return (
    <RowGroup>
      <Fact
        label={marked('legalName', t('merchants.fields.legalName'))}
        value={merchant.legalName}
        onPress={linkTo(`/merchants/${merchant.id}`)}
      />
      <Fact label={marked('country', t('kit.country'))} value={countryName(merchant.country)} />
      <Fact
        label={marked('status', t('compliance.standing'))}
        value={<MerchantStatusPill status={merchant.status} />}
      />
      <Fact
        label={marked('kycStatus', t('merchants.fields.kyc'))}
        value={<KycPill status={merchant.kycStatus} />}
      />
      <Fact label={t('compliance.joined')} value={formatDate(merchant.createdAt)} />
      <Fact copyable label={marked('merchantId', t('merchants.fields.id'))} value={merchant.id} />
    </RowGroup>
  );
}

function Reasons({ record: { reasons }, changes }: MarkedProps) {
  const { t } = useTranslation();
  if (reasons.length === 0) return null;
  return (
    <Labelled label={t('compliance.reasons')}>
      <Card role="list" className="gap-3">
        {reasons.map((reason, index) => (
          <View key={index} role="listitem" className="flex-row items-start gap-2.5">
            <View className="pt-0.5">
              <Icon name="flag-outline" size={16} color="warning" />
            </View>
            <Text variant="label" weight="medium" className="flex-1">
              {reason}
            </Text>
            {changes.reasons.includes(reason) && (
              <StatusPill tone="warning" label={t('compliance.review.mark.added')} />
            )}
          </View>
        ))}
      </Card>
    </Labelled>
  );
}

function Documents({ record: { id, status, documents }, changes }: MarkedProps) {
  const { t } = useTranslation();
  return (
    <Labelled label={t(status === 'open' ? 'compliance.documents.title' : 'compliance.documents.decidedOn')}>
      {documents.length === 0 ? (
        <EmptyCard>{t('compliance.documents.none')}</EmptyCard>
      ) : (
        <RowGroup>
          {documents.map((document) => {
            const change = changes.documents.find((changed) => changed.id === document.id)?.change;
            const mark = change && t(`compliance.review.mark.${change}`);
            return <DocumentRow key={document.id} caseId={id} document={document} mark={mark} />;
          })}
        </RowGroup>
      )}
    </Labelled>
  );
}

export function CaseRecord({ record }: CaseProps) {
  const { t } = useTranslation();
  const { open } = useLinks();
  const { changes } = useReview(record);
  const { id, otherCases } = record;

  return (
    <>
      <ChangesBanner changes={changes} />
      <CaseHero record={record} />
      {record.status === 'open' ? <CaseHolder record={record} /> : <Verdict record={record} />}
      <LaterArrivals record={record} />
      <Reasons record={record} changes={changes} />
      <Documents record={record} changes={changes} />
      <Notes on="case" id={id} />
      <Labelled label={t('kit.merchant')}>
        <MerchantSummary record={record} changes={changes} />
      </Labelled>
      <Labelled label={t('compliance.otherCases')}>
        {otherCases.length === 0 && <EmptyCard>{t('compliance.noOtherCases')}</EmptyCard>}
        {otherCases.map((other) => (
          <CaseRow
            key={other.id}
            item={other}
            title={t(`compliance.kind.${other.kind}`)}
            onPress={() => open('Compliance', { id: other.id, kind: other.kind })}
          />
        ))}
      </Labelled>
      <Labelled label={t('compliance.history.title')}>
        <CaseHistory id={id} />
      </Labelled>
      <RowGroup>
        <Fact copyable label={t('compliance.caseId')} value={id} />
      </RowGroup>
    </>
  );
}
