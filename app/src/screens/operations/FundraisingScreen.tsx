import {
  type FundraisingDecision,
  FundraisingStatus,
  type FundraisingVerification,
} from '@payments-admin/contract';
import { t } from 'i18next';
import { fundraisersApi } from '@/api/operations/operations.api';
import { Avatar, Fact, Hero, RowGroup, StatusPill } from '@/components';
import { formatDate, formatDay } from '@/lib/dates';
import {
  DecisionSheet,
  labelled,
  MerchantFact,
  Passage,
  type RecordAction,
  RecordActions,
  type RecordProps,
  RecordsScreen,
} from '../records';

const TONES = { pending: 'warning', verified: 'success', rejected: 'danger' } as const;

const statusName = (status: keyof typeof TONES): string => t(`operations.fundraising.status.${status}`);
const pill = ({ status }: FundraisingVerification) => (
  <StatusPill label={statusName(status)} tone={TONES[status]} />
);

const FundraiserFacts = ({ record }: RecordProps<FundraisingVerification>) => (
  <>
    <Hero
      label={t('operations.fundraising.submitted', { date: formatDate(record.submittedAt) })}
      title={record.merchantName}
      badge={pill(record)}
    />
    <Passage label={t('operations.fundraising.cause')} text={record.cause} />
    <RowGroup>
      <MerchantFact record={record} />
      <Fact copyable label={t('operations.fundraising.charityNumber')} value={record.charityNumber} />
    </RowGroup>
  </>
);

function FundraiserActions({ record }: RecordProps<FundraisingVerification>) {
  const action = (verb: 'verify' | 'reject', status: FundraisingDecision['status']): RecordAction => ({
    label: t(`operations.fundraising.${verb}`),
    destructive: verb === 'reject',
    sheet: (sheet) => (
      <DecisionSheet
        thing="fundraiser"
        source={fundraisersApi}
        record={record}
        write={fundraisersApi.decide}
        outcome={{ status }}
        reason={verb === 'verify' ? 'optional' : 'required'}
        message={t(`operations.fundraising.${verb}Message`, { merchant: record.merchantName })}
        confirmLabel={t(`operations.fundraising.${verb}`)}
        savedMessage={statusName(status)}
        {...sheet}
      />
    ),
  });
  return (
    <RecordActions
      when={record.status === 'pending'}
      actions={[action('reject', 'rejected'), action('verify', 'verified')]}
    />
  );
}

export const FundraisingScreen = () => (
  <RecordsScreen
    thing="fundraiser"
    icon="heart-outline"
    source={fundraisersApi}
    chips={{ param: 'status', initial: 'pending', options: labelled(FundraisingStatus.options, statusName) }}
    groupOf={({ submittedAt }) => formatDay(submittedAt)}
    row={(record) => ({
      leading: <Avatar name={record.merchantName} />,
      title: record.merchantName,
      meta: record.cause,
      badge: pill(record),
    })}
    Facts={FundraiserFacts}
    Actions={FundraiserActions}
  />
);
