import { formatMoney, type PlaceTrend, type TrendPoint } from '@payments-admin/contract';
import maxBy from 'lodash/maxBy';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Text } from '@/components';
import { useWidth } from '@/hooks/useWidth';
import { formatCount } from '@/lib/numbers';
import { useColors } from '@/theme';

const HEIGHT = 112;
const INSET = 4;
const DASHES = '4 4';
const STEP_FORMATS = { hour: 'HH:mm', day: 'D MMM', month: 'MMM YYYY' };

function Legend({ label, color, dashes }: { label: string; color: string; dashes?: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={14} height={4}>
        <Line x1={0} x2={14} y1={2} y2={2} stroke={color} strokeWidth={2} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

export function TrendChart({ trend, measure }: { trend: PlaceTrend; measure: 'volume' | 'failed' }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const { points, previousPoints, step, currency } = trend;
  const isVolume = measure === 'volume';
  const color = isVolume ? colors.primary : colors.danger;

  const valueOf = (point?: TrendPoint): number => point?.[isVolume ? 'volumeMinor' : 'failedCount'] ?? 0;
  const amount = (value: number): string => (isVolume ? formatMoney(value, currency) : formatCount(value));
  const when = (point?: TrendPoint): string =>
    point ? moment.utc(point.localStart).format(STEP_FORMATS[step]) : '';
  const [peak, previousPeak] = [maxBy(points, valueOf), maxBy(previousPoints, valueOf)];
  const top = Math.max(valueOf(peak), valueOf(previousPeak));
  const steps = Math.max(points.length, previousPoints.length, 2) - 1;
  const x = (index: number): number => INSET + (index / steps) * (width - 2 * INSET);
  const y = (value: number): number => HEIGHT - INSET - (value / (top || 1)) * (HEIGHT - 2 * INSET);
  const path = (series: TrendPoint[]): string =>
    series.map((point, index) => `${x(index)},${y(valueOf(point))}`).join(' ');
  const end = x(points.length - 1);

  return (
    <View
      accessible
      role="img"
      aria-label={t('geography.place.chart', {
        measure: t(`geography.place.measures.${measure}`),
        peak: amount(valueOf(peak)),
        when: when(peak),
        before: amount(valueOf(previousPeak)),
      })}
      className="gap-1"
      onLayout={onLayout}
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text variant="caption" tabular className="grow">
          {amount(top)}
        </Text>
        <View className="flex-row gap-3">
          <Legend label={t('geography.place.current')} color={color} />
          <Legend label={t('geography.place.previous')} color={colors.muted} dashes={DASHES} />
        </View>
      </View>
      <Svg width="100%" height={HEIGHT}>
        {[top, 0].map((level, index) => (
          <Line key={index} x1={0} x2={width} y1={y(level)} y2={y(level)} stroke={colors.outline} />
        ))}
        <Polygon points={`${x(0)},${y(0)} ${path(points)} ${end},${y(0)}`} fill={color} fillOpacity={0.1} />
        <Polyline
          points={path(previousPoints)}
          fill="none"
          stroke={colors.muted}
          strokeWidth={1.5}
          strokeDasharray={DASHES}
        />
        <Polyline points={path(points)} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
        <Circle cx={end} cy={y(valueOf(points.at(-1)))} r={3.5} fill={color} />
      </Svg>
      <View className="flex-row justify-between">
        <Text variant="caption">{when(points[0])}</Text>
        <Text variant="caption">{when(points.at(-1))}</Text>
      </View>
    </View>
  );
}
