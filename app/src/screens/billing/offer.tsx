import { t } from 'i18next';
import { StatusPill } from '@/components';

// What plans, add-ons and coupons have in common.

export const activePill = ({ active }: { active: boolean }) => (
  <StatusPill
    label={t(active ? 'billing.active' : 'billing.inactive')}
    tone={active ? 'success' : 'neutral'}
  />
);

export const activeChips = () => ({
  param: 'active',
  options: [
    { value: 'true', label: t('billing.active') },
    { value: 'false', label: t('billing.inactive') },
  ],
});
