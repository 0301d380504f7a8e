import { type MerchantOverview, NO_PLAN, percentOf } from '@payments-admin/contract';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Text, Touchable } from '@/components';
import { formatCount, formatPercent } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import { seriesColor, useColors, useScheme } from '@/theme';
import { spokenCount } from './counts';

const SIZE = 124;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 52, strokeWidth: 18, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;
const GAP = 2;

export function PlanDonut({ plans }: Pick<MerchantOverview, 'plans'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const scheme = useScheme();
  const { open } = useLinks();
  const total = sumBy(plans, 'count');
  const slices = plans.map(({ planId, name, count }, index) => ({
    plan: planId ?? NO_PLAN,
    label: name ?? t('analytics.noPlan'),
    count,
    share: formatPercent(percentOf(count, total)),
    color: planId === null ? colors.muted : seriesColor(index, scheme),
    start: (sumBy(plans.slice(0, index), 'count') / total) * AROUND,
    length: Math.max((count / total) * AROUND - GAP, 1),
  }));

  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-4">
      <View
        accessible
        role="img"
        aria-label={spokenCount(t('analytics.plans'), total)}
        className="items-center justify-center"
      >
        <Svg width={SIZE} height={SIZE}>
          {slices.map(({ plan, color, start, length }) => (
            <Circle
              key={plan}
              {...RING}
              stroke={color}
              strokeDasharray={`${length} ${AROUND}`}
              strokeDashoffset={-start}
              transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            />
          ))}
        </Svg>
        <Text variant="heading" tabular allowFontScaling={false} className="absolute">
          {formatCount(total)}
        </Text>
      </View>
      <View className="grow basis-44">
        {slices.map(({ plan, label, count, share, color }) => (
          <Touchable
            key={plan}
            aria-label={spokenCount(label, count, share)}
            onPress={() => open('Segment', { plan })}
            className="min-h-12 flex-row items-center gap-2"
          >
            <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="label" className="flex-1">
              {label}
            </Text>
            <View className="items-end">
              <Text variant="label" weight="bold" tabular>
                {formatCount(count)}
              </Text>
              <Text variant="caption">{share}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}
