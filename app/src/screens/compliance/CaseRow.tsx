import type { CaseStatus, ComplianceCase, RiskTier } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard, StatusPill, Text } from '@/components';
import { classes } from '@/lib/classes';
import { formatDate, formatDateTime } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { useSignedIn } from '@/stores/session';
import { type Tone, TONE_CLASSES } from '@/theme';
import { describeHolder, describeWait } from './words';

const TIER_TONES: Record<RiskTier, Tone> = { low: 'neutral', medium: 'warning', high: 'danger' };
const STATUS_TONES: Record<CaseStatus, Tone> = { open: 'info', approved: 'success', rejected: 'danger' };

export function TierPill({ tier }: { tier: RiskTier }) {
  const { t } = useTranslation();
  return <StatusPill tone={TIER_TONES[tier]} label={t(`compliance.tier.${tier}`)} />;
}

export function CaseStatusPill({ status }: { status: CaseStatus }) {
  const { t } = useTranslation();
  return <StatusPill tone={STATUS_TONES[status]} label={t(`compliance.status.${status}`)} />;
}

function ScoreTile({ score, riskTier }: ComplianceCase) {
  const { t } = useTranslation();
  const tone = TIER_TONES[riskTier];
  return (
    <View
      className={classes(
        'min-h-11 min-w-11 items-center justify-center rounded-xl px-1.5 py-1',
        TONE_CLASSES[tone].wash,
      )}
    >
      <Text variant="micro" weight="medium" color={tone}>
        {t('compliance.score')}
      </Text>
      <Text variant="strong" weight="bold" color={tone} tabular>
        {score}
      </Text>
    </View>
  );
}

interface CaseRowProps {
  item: ComplianceCase;
  title: string;
  /** For a list that mixes the queues. */
  namesKind?: boolean;
  selected?: boolean;
  onPress(): void;
}

export function CaseRow({ item, namesKind, ...row }: CaseRowProps) {
  const { t } = useTranslation();
  const { user } = useSignedIn();
  const isOpen = item.status === 'open';
  const progress = isOpen
    ? dotted(describeWait(item), describeHolder(item, user.id))
    : dotted(
        item.decidedByName ?? t('compliance.platform'),
        item.decidedAt && formatDateTime(item.decidedAt),
      );
  return (
    <RowCard
      leading={<ScoreTile {...item} />}
      badge={isOpen ? <TierPill tier={item.riskTier} /> : <CaseStatusPill status={item.status} />}
      meta={dotted(
        namesKind && t(`compliance.tabs.${item.kind}`),
        t('compliance.submitted', { date: formatDate(item.submittedAt) }),
      )}
      inFull="meta"
      {...row}
    >
      <Text variant="meta" color={item.assigneeId === user.id ? 'primary' : 'neutral'}>
        {progress}
      </Text>
    </RowCard>
  );
}
