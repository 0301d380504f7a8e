import type { Merchant } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, EmptyState, QueryView, RowCard, RowsSkeleton, ShowMore, StatusPill } from '@/components';
import { useTeamMembers } from '@/hooks/useProfile';
import { writeTo } from '@/lib/contact';
import { humanize } from '@/lib/text';

export function TeamTab({ merchant }: { merchant: Merchant }) {
  const { t } = useTranslation();
  const team = useTeamMembers(merchant.id);
  return (
    <QueryView
      query={team}
      skeleton={<RowsSkeleton count={3} />}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('profile.team.empty')}
          hint={t('profile.team.emptyHint')}
        />
      }
    >
      {(members) => (
        <View className="gap-2">
          {members.map(({ id, name, email, role }) => (
            <RowCard
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              meta={email}
              badge={<StatusPill label={humanize(role)} />}
              onPress={() => writeTo(email)}
            />
          ))}
          <ShowMore list={team} />
        </View>
      )}
    </QueryView>
  );
}
