import { useTranslation } from 'react-i18next';
import { Card, Labelled, MenuRow, RowGroup, Text } from '@/components';
import { type Change, volumeMoveOf, whatChanged } from '@/lib/geo/changes';
import { type Country, fullPlaceName } from '@/lib/geo/places';
import { changeSentence } from '@/lib/geo/wording';
import { useGeographyView } from '../view';

function lookOf({ kind, place }: Change) {
  if (kind === 'success') return { icon: 'alert-circle', tone: 'danger' } as const;
  return volumeMoveOf(place.figures) > 0
    ? ({ icon: 'trending-up', tone: 'success' } as const)
    : ({ icon: 'trending-down', tone: 'warning' } as const);
}

export function WhatChanged({ countries }: { countries: Country[] }) {
  const { t } = useTranslation();
  const { scope, openPlace } = useGeographyView();
  const changes = whatChanged(countries);

  return (
    <Labelled label={t('geography.changes.title')}>
      {changes.length === 0 ? (
        <Card>
          <Text variant="meta">{t('geography.changes.none')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {changes.map((change) => (
            <MenuRow
              key={`${change.kind} ${fullPlaceName(change.place)}`}
              {...lookOf(change)}
              title={fullPlaceName(change.place)}
              hint={changeSentence(change, scope.currency)}
              onPress={() => openPlace(change.place, change.kind === 'success' ? 'failed' : undefined)}
            />
          ))}
        </RowGroup>
      )}
    </Labelled>
  );
}
