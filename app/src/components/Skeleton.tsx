import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View, type ViewProps } from 'react-native';
import { useColors } from '@/theme';
import { Card } from './Card';
import { Shimmer } from './Shimmer';

function Loading(props: ViewProps) {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('kit.loading')} {...props} />;
}

/** The shape of a list of `RowCard`s. */
export function RowsSkeleton({ count = 7 }: { count?: number }) {
  const backgroundColor = useColors().outline;
  const bar = (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: height / 2,
    backgroundColor,
  });
  return (
    <Loading className="shrink gap-2 overflow-hidden">
      {times(count, (row) => (
        <Card key={row}>
          <Shimmer>
            <View style={{ flexDirection: 'row', alignItems: 'center', gap: 12 }}>
              <View style={bar(44, 44)} />
              <View style={{ flex: 1, gap: 10 }}>
                <View style={bar(row % 2 ? '48%' : '62%', 13)} />
                <View style={bar(row % 3 ? '76%' : '40%', 10)} />
              </View>
            </View>
          </Shimmer>
        </Card>
      ))}
    </Loading>
  );
}

/** A stack of cards of the given heights; by default those of a record's hero and facts. */
export function BlocksSkeleton({ heights = [140, 200, 150] }: { heights?: number[] }) {
  const backgroundColor = useColors().outline;
  return (
    <Loading className="opacity-60">
      <Shimmer>
        <View style={{ gap: 12 }}>
          {heights.map((height, index) => (
            <View key={index} style={{ height, borderRadius: 20, backgroundColor }} />
          ))}
        </View>
      </Shimmer>
    </Loading>
  );
}
