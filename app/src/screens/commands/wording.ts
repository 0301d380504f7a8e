import type { PlatformCommand } from '@payments-admin/contract';
import { t } from 'i18next';
import lowerCase from 'lodash/lowerCase';
import type { IconName } from '@/components';
import { fieldLabel } from '@/lib/changes';
import { humanize } from '@/lib/text';
import type { Tone } from '@/theme';

export const FATES = {
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
  waiting: { icon: 'time-outline', tone: 'warning' },
  givenUp: { icon: 'git-compare-outline', tone: 'warning' },
  replaced: { icon: 'swap-horizontal-outline', tone: 'neutral' },
  delivered: { icon: 'checkmark-circle-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function fateOf({ state, differs }: PlatformCommand): keyof typeof FATES {
  if (!differs) return state === 'delivered' ? state : 'replaced';
  return state === 'cancelled' ? 'givenUp' : state;
}

export const isUntried = ({ state, attempts }: PlatformCommand): boolean =>
  state === 'waiting' && attempts === 0;

/** By field, with a name in place of each id that has one beside it. */
export const changesOf = ({ changes }: PlatformCommand) =>
  Object.entries(changes)
    .filter(([field]) => !field.endsWith('Name') || !changes[field.replace(/Name$/, 'Id')])
    .map(([field, change]) => ({ field, ...(changes[field.replace(/Id$/, 'Name')] ?? change) }));

export function headlineOf(command: PlatformCommand): string {
  const { type } = command;
  if (type === 'payment_link.create' || type === 'message.sent' || type === 'case.decided')
    return t(`commands.kind.${type}`);
  const thing = lowerCase(type.split('.')[0]);
  if (type.endsWith('.deleted')) return t('commands.kind.delete', { thing });
  if (command.isNew) return t('commands.kind.add', { thing });

  const { status, published } = command.changes;
  if (published?.after) return t('commands.kind.publish', { thing });
  if (status) return t('commands.kind.status', { thing, status: humanize(String(status.after)) });
  if (published) return t('commands.kind.unpublish', { thing });
  const fields = changesOf(command).map(({ field }) => fieldLabel(field).toLowerCase());
  return t('commands.kind.edit', { thing, fields: fields.join(', ') });
}

/** What the platform said to the last attempt, if one has failed. */
export function answerTo({ differs, attempts, lastStatus, detail }: PlatformCommand): string | undefined {
  if (!differs || attempts === 0) return undefined;
  if (detail) return `“${detail}”`;
  return lastStatus ? t('commands.answered', { status: lastStatus }) : t('commands.unanswered');
}
