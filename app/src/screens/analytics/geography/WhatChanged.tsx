import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ChipRow, IconTile, Text, Touchable } from '@/components';
import { type Change, volumeMoveOf, whatChanged } from '@/lib/geo/changes';
import { type Country, fullPlaceName } from '@/lib/geo/places';
import { changeSentence } from '@/lib/geo/wording';
import { useGeographyView } from '../view';

function lookOf({ kind, place }: Change) {
  if (kind !== 'volume') return { name: 'alert-circle', tone: 'danger' } as const;
  return volumeMoveOf(place.figures) > 0
    ? ({ name: 'trending-up', tone: 'success' } as const)
    : ({ name: 'trending-down', tone: 'warning' } as const);
}

function ChangeCard({ change }: { change: Change }) {
  const { scope, openPlace } = useGeographyView();
  const { kind, place } = change;
  return (
    <Card flush>
      <Touchable
        onPress={() => openPlace(place, { rank: kind === 'volume' ? undefined : 'failed' })}
        className="grow flex-row items-center gap-2.5 py-1.5 pl-2 pr-4"
      >
        <IconTile {...lookOf(change)} size="small" />
        <View>
          <Text variant="label">{fullPlaceName(place)}</Text>
          <Text variant="caption">{changeSentence(change, scope.currency)}</Text>
        </View>
      </Touchable>
    </Card>
  );
}

/** One scrolling line of the places that most need a look. With none, it draws nothing. */
export function WhatChanged({ countries }: { countries: Country[] }) {
  const { t } = useTranslation();
  const changes = whatChanged(countries);
  if (changes.length === 0) return null;
  return (
    <View role="group" aria-label={t('geography.changes.title')} className="pb-1">
      <ChipRow>
        {changes.map((change) => (
          <ChangeCard key={`${change.kind} ${fullPlaceName(change.place)}`} change={change} />
        ))}
      </ChipRow>
    </View>
  );
}
