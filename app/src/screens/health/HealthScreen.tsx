import type { HealthCheck, HealthComponent, HealthStatus } from '@payments-admin/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type IconName,
  IconTile,
  QueryView,
  RowCard,
  RowsSkeleton,
  Screen,
  ScrollBody,
  StatusPill,
  Text,
} from '@/components';
import { useHealth } from '@/hooks/useHealth';
import { formatAsOf } from '@/lib/dates';
import type { Tone } from '@/theme';

// Five minutes, less the age that a check may have when it arrives and the tick below.
const TRUSTED_FOR_MS = 280_000;
const TICK_MS = 5000;

const ICONS: Record<HealthComponent, IconName> = {
  api: 'server-outline',
  payments: 'card-outline',
  email: 'mail-outline',
  realtime: 'flash-outline',
  jobs: 'layers-outline',
};

const TONES: Record<HealthStatus | 'unknown', Tone> = {
  up: 'success',
  degraded: 'warning',
  down: 'danger',
  unknown: 'neutral',
};

function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

function CheckRow({ check, isOld }: { check: HealthCheck; isOld: boolean }) {
  const { t } = useTranslation();
  const status = isOld && check.status === 'up' ? 'unknown' : check.status;
  return (
    <View role="listitem" accessible>
      <RowCard
        leading={<IconTile name={ICONS[check.component]} tone={TONES[status]} />}
        title={t(`health.component.${check.component}`)}
        badge={<StatusPill tone={TONES[status]} label={t(`health.status.${status}`)} />}
      >
        <Text variant="meta" color="neutral">
          {status === 'unknown' ? t('health.outOfDate') : check.note}
        </Text>
        <Text variant="caption">{t('health.checked', { time: formatAsOf(check.checkedAt) })}</Text>
      </RowCard>
    </View>
  );
}

export function HealthScreen() {
  const { t } = useTranslation();
  const health = useHealth();
  // Both times are this device's, so a clock that differs from the server's does no harm.
  const isOld = useNow() - health.dataUpdatedAt > TRUSTED_FOR_MS;

  return (
    <Screen title={t('health.title')}>
      <ScrollBody onRefresh={health.refetch}>
        <QueryView query={health} skeleton={<RowsSkeleton count={5} />}>
          {(checks) => (
            <View role="list" className="gap-2">
              {checks.map((check) => (
                <CheckRow key={check.component} check={check} isOld={isOld} />
              ))}
            </View>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
