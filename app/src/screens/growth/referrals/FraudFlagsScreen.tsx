import type { FraudFlag } from '@payments-admin/contract';
import { t } from 'i18next';
import { fraudFlagsApi, partnersApi } from '@/api/growth/growth.api';
import { Chip, Hero, IconTile, RowGroup, StatusPill } from '@/components';
import { useRecord } from '@/hooks/useRecords';
import { formatDate, formatDay } from '@/lib/dates';
import {
  DecisionSheet,
  Passage,
  type RecordAction,
  RecordActions,
  type RecordProps,
  RecordsScreen,
  useLinkParams,
} from '../../records';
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
  const label = t('referrals.flags.resolve');
  const sheet: RecordAction['sheet'] = (props) => (
    <DecisionSheet
      thing="fraud_flag"
      source={fraudFlagsApi}
      record={flag}
      write={fraudFlagsApi.resolve}
      outcome={{ resolved: true as const }}
      reason="required"
      message={t('referrals.flags.resolveMessage', { partner: flag.partnerName })}
      confirmLabel={label}
      savedMessage={t('referrals.flags.resolved')}
      {...props}
    />
  );
  return <RecordActions when={!flag.resolved} actions={[{ label, sheet }]} />;
}

function PartnerChip({ id, onRemove }: { id: string; onRemove(): void }) {
  return (
    <Chip
      removable
      label={useRecord(partnersApi, id).data?.name ?? t('referrals.partner')}
      onPress={onRemove}
    />
  );
}

export function FraudFlagsScreen() {
  const [{ partnerId }, setParams] = useLinkParams();
  return (
    <RecordsScreen
      thing="fraud_flag"
      icon="flag-outline"
      source={fraudFlagsApi}
      extra={{
        filters: { partnerId },
        chip: partnerId && (
          <PartnerChip id={partnerId} onRemove={() => setParams({ partnerId: undefined })} />
        ),
      }}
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
}
