import type { MerchantHealth } from '@payments-admin/contract';
import { t } from 'i18next';
import type { IconName } from '@/components';
import { formatCount } from '@/lib/numbers';
import type { Tone } from '@/theme';

export const HEALTH_LOOKS: Record<MerchantHealth, { icon: IconName; tone: Tone }> = {
  healthy: { icon: 'checkmark-circle', tone: 'success' },
  at_risk: { icon: 'warning', tone: 'warning' },
  inactive: { icon: 'moon', tone: 'neutral' },
};

export const spokenCount = (label: string, count: number, detail?: string): string =>
  [t('analytics.counted', { label, count, amount: formatCount(count) }), detail].filter(Boolean).join(', ');
