import type { AuditFilters } from '@payments-admin/contract';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow, OptionSheet } from '@/components';
import { useAuditChoices } from '@/hooks/useAudit';
import { headlineOf } from '@/lib/audit-words';
import { formatDate } from '@/lib/dates';
import { DateSheet } from '../payments/filters/DateSheet';

interface AuditFilterBarProps {
  filters: AuditFilters;
  onChange(change: Partial<Record<keyof AuditFilters, string>>): void;
}

/** Each chip opens its picker and, once it is set, shows the choice and removes it. */
export function AuditFilterBar({ filters, onChange }: AuditFilterBarProps) {
  const { t } = useTranslation();
  const { admins = [], actions = [] } = useAuditChoices().data ?? {};
  const [open, setOpen] = useState<'admin' | 'action' | 'date'>();
  const onClose = (): void => setOpen(undefined);
  const { adminId, action, period, firstDay, lastDay, targetType, targetId } = filters;

  const picker = (name: NonNullable<typeof open>) => (
    <Chip opens label={t(`audit.${name}`)} onPress={() => setOpen(name)} />
  );
  const inForce = (label: string | undefined, ...names: (keyof AuditFilters)[]) =>
    label ? (
      <Chip
        removable
        label={label}
        onPress={() => onChange(Object.fromEntries(names.map((name) => [name, undefined])))}
      />
    ) : undefined;
  const days =
    (firstDay ?? lastDay) &&
    uniq([firstDay, lastDay])
      .map((day) => (day ? formatDate(day) : '…'))
      .join(' – ');

  return (
    <View className="px-4 pb-1">
      <ChipRow wrap>
        {inForce(admins.find(({ id }) => id === adminId)?.name ?? adminId, 'adminId') ?? picker('admin')}
        {inForce(action && headlineOf(action).title, 'action') ?? picker('action')}
        {inForce(period ? t(`kit.period.${period}`) : days, 'period', 'firstDay', 'lastDay') ??
          picker('date')}
        {inForce(targetId ?? targetType, 'targetType', 'targetId')}
      </ChipRow>
      {open === 'admin' && (
        <OptionSheet
          title={t('audit.admin')}
          options={admins.map(({ id, name }) => ({ value: id, label: name }))}
          onChoose={(chosen) => onChange({ adminId: chosen })}
          onClose={onClose}
        />
      )}
      {open === 'action' && (
        <OptionSheet
          title={t('audit.action')}
          options={sortBy(
            actions.map((value) => ({ value, label: headlineOf(value).title })),
            'label',
          )}
          onChoose={(chosen) => onChange({ action: chosen })}
          onClose={onClose}
        />
      )}
      {open === 'date' && <DateSheet filters={filters} onChange={onChange} onClose={onClose} />}
    </View>
  );
}
