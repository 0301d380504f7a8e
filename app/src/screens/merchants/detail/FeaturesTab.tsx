import type { FeatureFlag, Merchant } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { messageOf } from '@/api/refusal';
import { BlocksSkeleton, EmptyState, QueryView, RowGroup, showToast, SwitchRow } from '@/components';
import { useFeatureFlags, useSwitchFeature } from '@/hooks/useProfile';
import { humanize } from '@/lib/text';

function FeatureRow({ flag }: { flag: FeatureFlag }) {
  const { mutate, isPending, variables } = useSwitchFeature(flag);
  return (
    <SwitchRow
      writes
      label={humanize(flag.key)}
      value={isPending ? variables : flag.enabled}
      disabled={isPending}
      onChange={(enabled) => mutate(enabled, { onError: (error) => showToast(messageOf(error), 'error') })}
    />
  );
}

export function FeaturesTab({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useFeatureFlags(merchant.id)}
      skeleton={<BlocksSkeleton heights={[224]} />}
      empty={
        <EmptyState
          icon="toggle-outline"
          title={t('profile.features.empty')}
          hint={t('profile.features.emptyHint')}
        />
      }
    >
      {(flags) => (
        <RowGroup>
          {flags.map((flag) => (
            <FeatureRow key={flag.key} flag={flag} />
          ))}
        </RowGroup>
      )}
    </QueryView>
  );
}
