import type { PlaceTrend, TrendPoint } from '@payments-admin/contract';
import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { Text } from '@/components';
import { useWidth } from '@/hooks/useWidth';
import { NO_VALUE } from '@/lib/numbers';
import { useColors } from '@/theme';
import { type MeasureName, MEASURES } from './measures';

const INSET = 4;
const DASHES = '4 4';
const STEP_FORMATS = { hour: 'D MMM, HH:mm', day: 'D MMM YYYY', month: 'MMM YYYY' };

interface ReadingProps {
  label: string;
  value: string;
  color: string;
  dashes?: string;
}

/** A line's legend, with its total or the point that is being read. */
const Reading = ({ label, value, color, dashes }: ReadingProps) => (
  <View className="grow basis-28">
    <View className="flex-row items-center gap-1.5">
      <Svg width={14} height={4}>
        <Line x1={0} x2={14} y1={2} y2={2} stroke={color} strokeWidth={2} strokeDasharray={dashes} />
      </Svg>
      <Text variant="caption">{label}</Text>
    </View>
    <Text variant="label" weight="bold" color={dashes ? 'muted' : 'ink'} tabular>
      {value}
    </Text>
  </View>
);

interface TrendChartProps {
  trend: PlaceTrend;
  measure: MeasureName;
  height?: number;
}

/** A finger or pointer on it reads both periods at that step. */
export function TrendChart({ trend, measure, height = 112 }: TrendChartProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const [pointedAt, setPointedAt] = useState<number>();
  const { previousPoints, step, currency } = trend;
  // Steps that are still to come would draw as a fall to nothing.
  const points = trend.points.filter(({ from }) => from <= trend.generatedAt);
  const { over, format, isRate } = MEASURES[measure];
  const color = colors[MEASURES[measure].color];

  const plot = (series: TrendPoint[]) =>
    series.flatMap((point, index) => {
      const value = over([point]);
      return value === null ? [] : { point, index, value };
    });
  const [line, previousLine] = [plot(points), plot(previousPoints)];
  const amount = (value: number | null = null): string =>
    value === null ? NO_VALUE : format(value, currency);
  const when = (point?: TrendPoint): string =>
    point ? moment.utc(point.localStart).format(STEP_FORMATS[step]) : NO_VALUE;
  const [peak, previousPeak] = [line, previousLine].map((dots) => (isRate ? minBy : maxBy)(dots, 'value'));
  const peaks = [peak, previousPeak].flatMap((dot) => dot?.value ?? []);
  const [bottom, top] = isRate
    ? [Math.floor(Math.min(90, ...peaks) / 10) * 10, 100]
    : [0, Math.max(0, ...peaks)];
  const steps = Math.max(trend.points.length, previousPoints.length, 2) - 1;
  const x = (index: number): number => INSET + (index / steps) * (width - 2 * INSET);
  const y = (value: number): number =>
    height - INSET - ((value - bottom) / (top - bottom || 1)) * (height - 2 * INSET);
  const path = (dots: typeof line): string =>
    dots.map(({ index, value }) => `${x(index)},${y(value)}`).join(' ');

  const read =
    pointedAt === undefined ? undefined : clamp(Math.round((pointedAt / (width || 1)) * steps), 0, steps);
  function readingOf(series: TrendPoint[], name: string): { label: string; value: string } {
    if (read === undefined) return { label: name, value: amount(over(series)) };
    return { label: when(series[read]), value: series[read] ? amount(over([series[read]])) : NO_VALUE };
  }
  const follow = ({ nativeEvent }: GestureResponderEvent): void => setPointedAt(nativeEvent.locationX);
  const letGo = (): void => setPointedAt(undefined);
  const marked = read === undefined ? line.at(-1) : line.find(({ index }) => index === read);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isRate ? 'geography.place.rateChart' : 'geography.place.chart', {
        measure: t(`geography.place.measures.${measure}`),
        peak: amount(peak?.value),
        when: when(peak?.point),
        before: amount(previousPeak?.value),
      })}
      className="gap-1"
      onLayout={onLayout}
    >
      <View className="flex-row flex-wrap gap-x-3 pb-1">
        <Reading {...readingOf(points, t('geography.place.current'))} color={color} />
        <Reading
          {...readingOf(previousPoints, t('geography.place.previous'))}
          color={colors.muted}
          dashes={DASHES}
        />
      </View>
      <Text variant="micro" weight="medium" tabular>
        {isRate ? `${bottom}–${top}%` : amount(top)}
      </Text>
      <View
        pointerEvents="box-only"
        onStartShouldSetResponder={() => true}
        onResponderGrant={follow}
        onResponderMove={follow}
        onResponderRelease={letGo}
        onResponderTerminate={letGo}
        onPointerMove={({ nativeEvent }) => setPointedAt(nativeEvent.offsetX)}
        onPointerLeave={letGo}
      >
        <Svg width="100%" height={height}>
          {[top, bottom].map((level, index) => (
            <Line key={index} x1={0} x2={width} y1={y(level)} y2={y(level)} stroke={colors.outline} />
          ))}
          {read !== undefined && (
            <Line x1={x(read)} x2={x(read)} y1={y(top)} y2={y(bottom)} stroke={colors.muted} />
          )}
          {!isRate && (
            <Polygon
              points={`${x(0)},${y(bottom)} ${path(line)} ${x(points.length - 1)},${y(bottom)}`}
              fill={color}
              fillOpacity={0.1}
            />
          )}
          <Polyline
            points={path(previousLine)}
            fill="none"
            stroke={colors.muted}
            strokeWidth={1.5}
            strokeDasharray={DASHES}
          />
          <Polyline points={path(line)} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
          {marked && <Circle cx={x(marked.index)} cy={y(marked.value)} r={3.5} fill={color} />}
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{when(trend.points[0])}</Text>
        <Text variant="caption">{when(trend.points.at(-1))}</Text>
      </View>
    </View>
  );
}
