import { formatMoney, type TimelineEvent } from '@payments-admin/contract';
import { t } from 'i18next';
import { Card, Timeline, type TimelineStep } from '@/components';
import { formatDateTime } from '@/lib/dates';
import { humanize } from '@/lib/text';

type Look = Pick<TimelineStep, 'icon' | 'tone'>;

const GOOD: Look = { icon: 'checkmark', tone: 'success' };
const BAD: Look = { icon: 'close', tone: 'danger' };
const PLAIN: Look = { icon: 'ellipse-outline', tone: 'neutral' };

const OWN_EVENTS = {
  created: { icon: 'card-outline', tone: 'info' },
  refund_requested: { icon: 'arrow-undo-outline', tone: 'info' },
  refund_succeeded: GOOD,
  refund_failed: BAD,
  dispute_opened: { icon: 'flag-outline', tone: 'warning' },
  dispute_won: GOOD,
  dispute_lost: BAD,
} satisfies Record<string, Look>;

// The platform names its own events. Only words that cannot be misread get a colour.
const PLATFORM_LOOKS = new Map([
  ...['authorised', 'authorized', 'captured', 'succeeded', 'settled'].map((type) => [type, GOOD] as const),
  ...['declined', 'failed'].map((type) => [type, BAD] as const),
]);

const isOwnEvent = (type: string): type is keyof typeof OWN_EVENTS => Object.hasOwn(OWN_EVENTS, type);

const headline = (type: string): Look & { title: string } =>
  isOwnEvent(type)
    ? { ...OWN_EVENTS[type], title: t(`payments.events.${type}`) }
    : { ...(PLATFORM_LOOKS.get(type) ?? PLAIN), title: humanize(type) };

export const PaymentTimeline = ({ events, currency }: { events: TimelineEvent[]; currency: string }) => (
  <Card>
    <Timeline
      steps={events.map(({ type, at, detail, amountMinor }, index) => ({
        key: index,
        ...headline(type),
        value: amountMinor === null ? undefined : formatMoney(amountMinor, currency),
        meta: formatDateTime(at),
        detail,
      }))}
    />
  </Card>
);
