import type { FailedMembership, MembershipProblem } from '@payments-admin/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  EmptyState,
  PagedList,
  Screen,
  StatusPill,
  Text,
  Touchable,
} from '@/components';
import { useFailedMemberships } from '@/hooks/useMemberships';
import { formatAgo, formatDate } from '@/lib/dates';
import { describeStep, LAST_STEP, stepReached } from '@/lib/registration';
import { LinkedPane } from '@/navigation/LinkedPane';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import type { Tone } from '@/theme';
import { SubscriptionEmailSheet } from '../merchants/mail/SubscriptionEmailSheet';
import { MAIL_TONES } from '../merchants/mail/tones';

const TONES: Record<MembershipProblem, Tone> = { failed: 'danger', past_due: 'warning', stalled: 'neutral' };

function LastEmail({ membership }: { membership: FailedMembership }) {
  const { t } = useTranslation();
  const { lastEmailStatus: status, lastEmailedAt } = membership;
  const isUnsent = status && status !== 'sent' && status !== 'kept';
  const lastSent = lastEmailedAt
    ? t('memberships.emailed', { when: formatAgo(lastEmailedAt) })
    : t('memberships.notEmailed');
  return (
    <Text variant="caption" color={isUnsent ? MAIL_TONES[status] : undefined} className="flex-1">
      {isUnsent ? t(`memberships.lastEmail.${status}`) : lastSent}
    </Text>
  );
}

function MembershipCard({ membership, onEmail }: { membership: FailedMembership; onEmail(): void }) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const { merchantId: id, merchantName: name, problem } = membership;
  const isStalled = problem === 'stalled';
  const selected = id === selectedId;
  const step = stepReached(membership.merchantStatus, membership.registrationStep);

  return (
    <Card flush selected={selected} role="group" aria-label={name}>
      <Touchable
        aria-current={selected || undefined}
        accessibilityState={{ selected }}
        onPress={() => select(id, { tab: isStalled ? 'overview' : 'subscription' })}
        className="flex-row items-center gap-3 p-3.5"
      >
        <Avatar name={name} />
        <View className="flex-1 gap-1">
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <StatusPill tone={TONES[problem]} label={t(`memberships.problem.${problem}`)} />
            <Text variant="meta">
              {t(isStalled ? 'memberships.stalledSince' : 'memberships.due', {
                date: formatDate(membership.since),
              })}
            </Text>
          </View>
          {step < LAST_STEP && <Text variant="meta">{describeStep(step)}</Text>}
        </View>
      </Touchable>
      <View className="flex-row items-center gap-3 border-t border-line pl-3.5 pr-2.5">
        <LastEmail membership={membership} />
        <Button
          compact
          writes
          variant="text"
          icon="mail-outline"
          label={t('memberships.send')}
          aria-label={t('memberships.sendTo', { name })}
          onPress={onEmail}
        />
      </View>
    </Card>
  );
}

function MembershipList() {
  const { t } = useTranslation();
  const list = useFailedMemberships();
  const [emailing, setEmailing] = useState<FailedMembership>();

  return (
    <Screen title={t('memberships.title')}>
      <PagedList
        list={list}
        keyOf={({ merchantId }) => merchantId}
        renderItem={(membership) => (
          <MembershipCard membership={membership} onEmail={() => setEmailing(membership)} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('memberships.empty')}
            hint={t('memberships.emptyHint')}
          />
        }
      />
      {emailing && (
        <SubscriptionEmailSheet
          merchant={{ id: emailing.merchantId, email: emailing.email, planId: emailing.planId }}
          onClose={() => setEmailing(undefined)}
        />
      )}
    </Screen>
  );
}

export function FailedMembershipsScreen({ route }: ScreenProps<'FailedMemberships'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'overview';
  return (
    <ListDetail
      list={<MembershipList />}
      detail={(id) => <LinkedPane to={{ name: 'Merchants', params: { id, tab } }} />}
      placeholder={{
        icon: 'storefront-outline',
        title: t('merchants.choose'),
        hint: t('merchants.chooseHint'),
      }}
    />
  );
}
