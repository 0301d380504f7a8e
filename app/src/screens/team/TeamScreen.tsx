import type { Admin } from '@payments-admin/contract';
import { t } from 'i18next';
import { adminsApi } from '@/api/team/team.api';
import { Avatar, Banner, Card, Fact, Hero, Labelled, RowGroup, StatusPill, Text } from '@/components';
import { formatAgo, formatDateTime, formatTime } from '@/lib/dates';
import { formatCount } from '@/lib/numbers';
import { useSignedIn } from '@/stores/session';
import { type RecordProps, RecordsScreen } from '../records';
import { AccessActions } from './AccessActions';
import { PermissionPills } from './PermissionPills';

function pillOf({ enabled, lockedUntil }: Admin) {
  if (!enabled) return <StatusPill label={t('team.disabled')} />;
  return lockedUntil ? <StatusPill label={t('team.locked')} tone="danger" /> : undefined;
}

function AdminFacts({ record: admin }: RecordProps<Admin>) {
  const isSelf = useSignedIn().user.id === admin.id;
  const { name, email, permissions, lastSignInAt, lockedUntil, sessionCount } = admin;
  return (
    <>
      <Hero
        label={t(isSelf ? 'team.you' : 'audit.admin')}
        title={name}
        caption={email}
        badge={pillOf(admin)}
      />
      {lockedUntil ? (
        <Banner tone="warning" message={t('team.lockedUntil', { time: formatTime(lockedUntil) })} />
      ) : null}
      <RowGroup>
        <Fact label={t('team.lastSignIn')} value={lastSignInAt && formatDateTime(lastSignInAt)} />
        <Fact label={t('team.sessions')} value={formatCount(sessionCount)} />
      </RowGroup>
      <Labelled label={t('team.permissionsTitle')}>
        <Card>
          {permissions.length > 0 ? (
            <PermissionPills permissions={permissions} />
          ) : (
            <Text color="muted">{t('kit.none')}</Text>
          )}
        </Card>
      </Labelled>
      {isSelf ? <Banner tone="neutral" message={t('team.yourself')} /> : <AccessActions admin={admin} />}
    </>
  );
}

export const TeamScreen = () => (
  <RecordsScreen
    thing="admin"
    icon="people-circle-outline"
    source={adminsApi}
    row={(admin) => ({
      leading: <Avatar name={admin.name} />,
      title: admin.name,
      meta: admin.lastSignInAt ? t('team.signedIn', { ago: formatAgo(admin.lastSignInAt) }) : t('team.never'),
      badge: pillOf(admin),
    })}
    Facts={AdminFacts}
  />
);
