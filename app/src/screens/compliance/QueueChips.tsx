import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipRow } from '@/components';
import { useNewsCount } from '@/hooks/useCompliance';

/** What a list shows in place of every open case. */
export const QueueView = z.enum(['mine', 'unassigned', 'decided', 'news']);
export type QueueView = z.infer<typeof QueueView>;

interface QueueChipsProps {
  view: QueueView | undefined;
  onChange(view: QueueView | undefined): void;
}

export function QueueChips({ view, onChange }: QueueChipsProps) {
  const { t } = useTranslation();
  const newsCount = useNewsCount();
  return (
    <ChipRow>
      {QueueView.options.map((option) => (
        <Chip
          key={option}
          label={t(`compliance.views.${option}.name`)}
          count={option === 'news' ? newsCount : undefined}
          selected={option === view}
          onPress={() => onChange(option === view ? undefined : option)}
        />
      ))}
    </ChipRow>
  );
}
