import type { FraudFlag } from '@payments-admin/contract';
import { t } from 'i18next';
import { fraudFlags, resolveFlag } from '@/api/growth/referrals.api';
import { Hero, IconTile, ReasonSheet, RowGroup, StatusPill } from '@/components';
import { useRecordWrite } from '@/hooks/useRecords';
import { formatDate, formatDay } from '@/lib/dates';
import { Passage, type RecordAction, RecordActions, type RecordProps, RecordsScreen } from '../../records';
import { PartnerFact } from './PartnerFact';

const pill = ({ resolved }: FraudFlag) => (
  <StatusPill
    label={t(resolved ? 'referrals.flags.resolved' : 'referrals.flags.open')}
    tone={resolved ? 'success' : 'danger'}
  />
);

const FlagFacts = ({ record: flag }: RecordProps<FraudFlag>) => (
  <>
    <Hero
      label={t('referrals.flags.raised', { date: formatDate(flag.createdAt) })}
      title={flag.partnerName}
      badge={pill(flag)}
    />
    <Passage label={t('referrals.flags.reason')} text={flag.reason} />
    <Passage label={t('referrals.flags.resolution')} text={flag.resolution} />
    <RowGroup>
      <PartnerFact record={flag} />
    </RowGroup>
  </>
);

function FlagActions({ record: flag }: RecordProps<FraudFlag>) {
  const resolve = useRecordWrite(fraudFlags, (reason: string) => resolveFlag(flag.id, reason));
  const label = t('referrals.flags.resolve');
  const sheet: RecordAction['sheet'] = (props) => (
    <ReasonSheet
      message={t('referrals.flags.resolveMessage', { partner: flag.partnerName })}
      confirmLabel={label}
      savedMessage={t('referrals.flags.resolved')}
      onConfirm={resolve}
      {...props}
    />
  );
  return <RecordActions when={!flag.resolved} actions={[{ label, sheet }]} />;
}

export const FraudFlagsScreen = () => (
  <RecordsScreen
    thing="fraud_flag"
    icon="flag-outline"
    source={fraudFlags}
    chips={{
      param: 'resolved',
      initial: 'false',
      options: [
        { value: 'false', label: t('referrals.flags.open') },
        { value: 'true', label: t('referrals.flags.resolved') },
      ],
    }}
    groupOf={(flag) => formatDay(flag.createdAt)}
    row={(flag) => ({
      leading: <IconTile name="flag-outline" tone={flag.resolved ? 'neutral' : 'danger'} />,
      title: flag.partnerName,
      meta: flag.reason,
      badge: pill(flag),
    })}
    Facts={FlagFacts}
    Actions={FlagActions}
  />
);
