import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  ChipRow,
  type IconName,
  IconTile,
  Labelled,
  MenuRow,
  RowGroup,
  Text,
  Touchable,
} from '@/components';
import { type Change, volumeMoveOf, whatChanged } from '@/lib/geo/changes';
import { type Country, fullPlaceName } from '@/lib/geo/places';
import { changeSentence } from '@/lib/geo/wording';
import type { Tone } from '@/theme';
import { useGeographyView } from '../view';

function lookOf({ kind, place }: Change) {
  if (kind === 'success') return { icon: 'alert-circle', tone: 'danger' } as const;
  return volumeMoveOf(place.figures) > 0
    ? ({ icon: 'trending-up', tone: 'success' } as const)
    : ({ icon: 'trending-down', tone: 'warning' } as const);
}

interface ChangeCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  onPress(): void;
}

const ChangeCard = ({ icon, tone, title, hint, onPress }: ChangeCardProps) => (
  <Card flush>
    <Touchable onPress={onPress} className="grow flex-row items-center gap-2.5 py-2.5 pl-3 pr-4">
      <IconTile name={icon} tone={tone} size="small" />
      <View>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{hint}</Text>
      </View>
    </Touchable>
  </Card>
);

/** `sideways` makes it one scrolling line of cards. */
export function WhatChanged({ countries, sideways }: { countries: Country[]; sideways: boolean }) {
  const { t } = useTranslation();
  const { scope, openPlace } = useGeographyView();
  const Entry = sideways ? ChangeCard : MenuRow;
  const entries = whatChanged(countries).map((change) => (
    <Entry
      key={`${change.kind} ${fullPlaceName(change.place)}`}
      {...lookOf(change)}
      title={fullPlaceName(change.place)}
      hint={changeSentence(change, scope.currency)}
      onPress={() => openPlace(change.place, change.kind === 'success' ? 'failed' : undefined)}
    />
  ));
  const list = sideways ? (
    <View className="-mx-4 -mb-1">
      <ChipRow>{entries}</ChipRow>
    </View>
  ) : (
    <RowGroup>{entries}</RowGroup>
  );

  return (
    <Labelled label={t('geography.changes.title')}>
      {entries.length > 0 ? (
        list
      ) : (
        <Card>
          <Text variant="meta">{t('geography.changes.none')}</Text>
        </Card>
      )}
    </Labelled>
  );
}
