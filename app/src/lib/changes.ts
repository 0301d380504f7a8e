import { formatBps, formatMoney } from '@payments-admin/contract';
import { t } from 'i18next';
import { formatDate } from './dates';
import { permissionText } from './permissions';
import { humanize } from './text';

export function formatChanged(field: string, value: unknown, currency: string): string {
  if (value === null || value === undefined || value === '') return t('kit.none');
  if (typeof value === 'boolean') return t(value ? 'kit.yes' : 'kit.no');
  if (typeof value === 'number' && field.endsWith('Minor')) return formatMoney(value, currency);
  if (typeof value === 'number' && field.endsWith('Bps')) return `${formatBps(value)}%`;
  if (typeof value === 'string' && /(At|On|Day)$/.test(field)) return formatDate(value);
  if (typeof value === 'string' && /(status|interval|standing|kind|cause|period)$/i.test(field))
    return humanize(value);
  if (Array.isArray(value))
    return (
      value.map((part) => (field === 'permissions' ? permissionText(part) : part)).join(', ') || t('kit.none')
    );
  if (typeof value !== 'object') return String(value);
  return Object.entries(value)
    .map(([name, part]) => `${fieldLabel(name)} ${formatChanged(name, part, currency)}`)
    .join(', ');
}

export const fieldLabel = (field: string): string =>
  /^addOn(Ids|Names)$/.test(field)
    ? t('things.add_on.title')
    : humanize(field.replace(/(Minor|Bps|Ids?|At|On)$/, ''));
