import { type AlertDetail, countryName } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import {
  ActionBar,
  BlocksSkeleton,
  Button,
  Card,
  Fact,
  Hero,
  Labelled,
  QueryView,
  RowGroup,
  Screen,
  ScrollBody,
  StatusPill,
  Timeline,
} from '@/components';
import { useAlert } from '@/hooks/useAlerts';
import { formatDateTime } from '@/lib/dates';
import { declineWords } from '@/lib/declines';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';

const STEPS = [
  { key: 'since', icon: 'ellipse-outline', tone: 'warning' },
  { key: 'raisedAt', icon: 'notifications-outline', tone: 'danger' },
  { key: 'calmSince', icon: 'trending-up-outline', tone: 'info' },
  { key: 'resolvedAt', icon: 'checkmark', tone: 'success' },
] as const;

function AlertRecord({ alert }: { alert: AlertDetail }) {
  const { t } = useTranslation();
  const { kind, status, title, country, region, declines } = alert;
  const details: Record<string, string | false> = {
    raisedAt: alert.detail,
    calmSince: status === 'open' && t('alerts.resolvesSoon'),
  };
  const steps = STEPS.flatMap((step) => {
    const at = alert[step.key];
    return at
      ? { ...step, title: t(`alerts.steps.${step.key}`), meta: formatDateTime(at), detail: details[step.key] }
      : [];
  });

  return (
    <>
      <Hero
        label={t(`alerts.kinds.${kind}.name`)}
        title={title}
        caption={country && region ? `${region}, ${countryName(country)}` : undefined}
        badge={
          <StatusPill tone={status === 'open' ? 'danger' : 'success'} label={t(`alerts.status.${status}`)} />
        }
      />
      {declines.length > 0 && (
        <Labelled label={t('alerts.declines')}>
          <RowGroup>
            {declines.map(({ code, count }) => (
              <Fact
                key={code ?? ''}
                label={code ? declineWords(code) : t('alerts.noCode')}
                value={formatCount(count)}
              />
            ))}
          </RowGroup>
        </Labelled>
      )}
      <Labelled label={t('alerts.course')}>
        <Card>
          <Timeline steps={steps} />
        </Card>
      </Labelled>
    </>
  );
}

export function AlertPane({ id }: { id: string }) {
  const { t } = useTranslation();
  const { linkTo } = useLinks();
  const alert = useAlert(id);
  const openEvidence = alert.data && linkTo(alert.data.targetRoute);

  return (
    <Screen title={t('alerts.one')}>
      <ScrollBody onRefresh={alert.refetch}>
        <QueryView query={alert} skeleton={<BlocksSkeleton heights={[140, 100, 160]} />}>
          {(shown) => <AlertRecord alert={shown} />}
        </QueryView>
      </ScrollBody>
      {alert.data && openEvidence && (
        <ActionBar>
          <Button
            label={t(`alerts.kinds.${alert.data.kind}.open`)}
            onPress={openEvidence}
            className="flex-1"
          />
        </ActionBar>
      )}
    </Screen>
  );
}
