import { type CaseDetail, countryName } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Card,
  Fact,
  Hero,
  Icon,
  KycPill,
  Labelled,
  MenuRow,
  MerchantStatusPill,
  RowGroup,
  Text,
} from '@/components';
import { formatDate, formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useLinks } from '@/navigation/useLinks';
import { CaseRow, CaseStatusPill, TierPill } from './CaseRow';
import { describeDocument } from './documents/describe';

interface CaseProps {
  record: CaseDetail;
}

const Nothing = ({ children }: { children: string }) => (
  <Card>
    <Text variant="meta">{children}</Text>
  </Card>
);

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

function MerchantSummary({ record: { merchant } }: CaseProps) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  return (
    <RowGroup>
      <Fact
        label={t('merchants.fields.legalName')}
        value={merchant.legalName}
        onPress={linkTo(`/merchants/${merchant.id}`)}
      />
      <Fact label={t('kit.country')} value={countryName(merchant.country)} />
      <Fact label={t('compliance.standing')} value={<MerchantStatusPill status={merchant.status} />} />
      <Fact label={t('merchants.fields.kyc')} value={<KycPill status={merchant.kycStatus} />} />
      <Fact label={t('compliance.joined')} value={formatDate(merchant.createdAt)} />
      <Fact copyable label={t('merchants.fields.id')} value={merchant.id} />
    </RowGroup>
  );
}

export function CaseRecord({ record }: CaseProps) {
  const { t } = useTranslation();
  const { open } = useLinks();
  const { id, reasons, documents, otherCases } = record;

  return (
    <>
      <CaseHero record={record} />
      {record.status !== 'open' && <Verdict record={record} />}
      {reasons.length > 0 && (
        <Labelled label={t('compliance.reasons')}>
          <Card role="list" className="gap-3">
            {reasons.map((reason, index) => (
              <View key={index} role="listitem" className="flex-row gap-2.5">
                <View className="pt-0.5">
                  <Icon name="flag-outline" size={16} color="warning" />
                </View>
                <Text variant="label" weight="medium" className="flex-1">
                  {reason}
                </Text>
              </View>
            ))}
          </Card>
        </Labelled>
      )}
      <Labelled label={t('compliance.documents.title')}>
        {documents.length === 0 ? (
          <Nothing>{t('compliance.documents.none')}</Nothing>
        ) : (
          <RowGroup>
            {documents.map((document) => (
              <MenuRow
                key={document.id}
                icon={document.contentType === 'application/pdf' ? 'document-text-outline' : 'image-outline'}
                title={document.name}
                hint={describeDocument(document)}
                onPress={() => open('CaseDocument', { id, documentId: document.id })}
              />
            ))}
          </RowGroup>
        )}
      </Labelled>
      <Labelled label={t('kit.merchant')}>
        <MerchantSummary record={record} />
      </Labelled>
      <Labelled label={t('compliance.otherCases')}>
        {otherCases.length === 0 && <Nothing>{t('compliance.noOtherCases')}</Nothing>}
        {otherCases.map((other) => (
          <CaseRow
            byStatus
            key={other.id}
            item={other}
            title={t(`compliance.kind.${other.kind}`)}
            onPress={() => open('Compliance', { id: other.id, kind: other.kind })}
          />
        ))}
      </Labelled>

      <RowGroup>
        <Fact copyable label={t('compliance.caseId')} value={id} />
      </RowGroup>
    </>
  );
}
