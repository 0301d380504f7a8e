import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Chip, ChipRow, EmptyState, IconTile, PagedList, RowCard, Screen, Text } from '@/components';
import { useCommands } from '@/hooks/useCommands';
import { formatDay, formatTime } from '@/lib/dates';
import { readParam } from '@/lib/link-params';
import { dotted } from '@/lib/text';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import type { ScreenProps } from '@/navigation/types';
import { CommandPane } from './CommandPane';
import { FatePill } from './FatePill';
import { answerTo, fateOf, FATES, headlineOf } from './wording';

const Shown = z.enum(['stuck', 'differs', 'all']);

function CommandList({ route, navigation }: ScreenProps<'Commands'>) {
  const { t } = useTranslation();
  const { selectedId, select } = useSelection();
  const { show, targetType, targetId } = route.params ?? {};
  const shown = readParam(Shown, show) ?? 'stuck';
  const list = useCommands({ targetType, targetId, ...(shown !== 'all' && { [shown]: true }) });

  const toolbar = (
    <ChipRow>
      {targetId ? (
        <Chip
          removable
          label={t('commands.oneRecord')}
          onPress={() => navigation.setParams({ targetType: undefined, targetId: undefined })}
        />
      ) : null}
      {Shown.options.map((option) => (
        <Chip
          key={option}
          label={t(`commands.shown.${option}.label`)}
          selected={option === shown}
          onPress={() => navigation.setParams({ show: option })}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen title={t('commands.title')} toolbar={toolbar}>
      <PagedList
        list={list}
        groupOf={({ createdAt }) => formatDay(createdAt)}
        renderItem={(command) => {
          const { icon, tone } = FATES[fateOf(command)];
          const answer = answerTo(command);
          return (
            <RowCard
              leading={<IconTile name={icon} tone={tone} />}
              title={command.targetName}
              meta={dotted(formatTime(command.createdAt), headlineOf(command))}
              badge={<FatePill command={command} />}
              selected={command.id === selectedId}
              onPress={() => select(command.id)}
            >
              {answer ? (
                <Text variant="meta" color={tone} numberOfLines={2}>
                  {answer}
                </Text>
              ) : null}
            </RowCard>
          );
        }}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t(`commands.shown.${shown}.empty`)}
            hint={t(`commands.shown.${shown}.emptyHint`)}
          />
        }
      />
    </Screen>
  );
}

export function CommandsScreen(props: ScreenProps<'Commands'>) {
  const { t } = useTranslation();
  return (
    <ListDetail
      list={<CommandList {...props} />}
      detail={(id) => <CommandPane id={id} />}
      placeholder={{ icon: 'cloud-upload-outline', title: t('commands.choose'), hint: t('commands.about') }}
    />
  );
}
