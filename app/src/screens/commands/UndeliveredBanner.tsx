import { isBeingSent, type PlatformCommand } from '@payments-admin/contract';
import clamp from 'lodash/clamp';
import truncate from 'lodash/truncate';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button } from '@/components';
import { useUndelivered } from '@/hooks/useCommands';
import type { HistoryTarget } from '@/hooks/useSeen';
import { useLinks } from '@/navigation/useLinks';
import { answerTo, fateOf, FATES, headlineOf, isUntried } from './wording';

// Most commands arrive within this, and a banner that came and went would move the screen after every save.
const USUAL_DELIVERY_MS = 3000;

function useIsOverdue(command: PlatformCommand | undefined): boolean {
  const [overdueId, setOverdueId] = useState<string>();
  const { id, createdAt } = command ?? {};
  useEffect(() => {
    if (!createdAt) return;
    const leftMs = clamp(Date.parse(createdAt) + USUAL_DELIVERY_MS - Date.now(), 0, USUAL_DELIVERY_MS);
    const timer = setTimeout(() => setOverdueId(id), leftMs);
    return () => clearTimeout(timer);
  }, [id, createdAt]);
  return id === overdueId;
}

/** Says so if the platform lacks a change to this record, and otherwise draws nothing. */
export function UndeliveredBanner({ className, ...target }: HistoryTarget & { className?: string }) {
  const { t } = useTranslation();
  const { open } = useLinks();
  // A reply or a link that was given up says so in its own row.
  const commands = useUndelivered(target).filter((command) => isBeingSent(command) || command.text === null);
  const isOverdue = useIsOverdue(commands.at(-1));
  const worst = commands.find(({ state }) => state === 'refused') ?? commands.at(-1);
  if (!worst || (commands.every(isUntried) && !isOverdue)) return null;

  const fate = fateOf(worst);
  const others = commands.length - 1;
  const lines = [
    headlineOf(worst),
    truncate(answerTo(worst), { length: 160 }),
    others > 0 && t('commands.more', { count: others }),
  ];
  return (
    <View className={className}>
      <Banner
        {...FATES[fate]}
        title={t(`commands.fate.${fate}.title`)}
        message={lines.filter(Boolean).join('\n')}
        action={
          <Button
            compact
            variant="outlined"
            label={t('commands.view')}
            aria-label={t('commands.viewLabel')}
            onPress={() => open('Commands', { ...target, show: 'differs', ...(!others && { id: worst.id }) })}
            className="mr-1.5"
          />
        }
      />
    </View>
  );
}
