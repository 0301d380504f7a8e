import sum from 'lodash/sum';
import times from 'lodash/times';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View, type ViewProps } from 'react-native';
import { useColors } from '@/theme';
import { Card } from './Card';
import { Shimmer } from './Shimmer';

// Most replies come sooner, and drawing the shapes would only delay them with a flash.
const SHAPES_AFTER_MS = 200;

function Loading({ children, ...props }: ViewProps) {
  const { t } = useTranslation();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SHAPES_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View accessible role="progressbar" aria-label={t('kit.loading')} {...props}>
      {isSlow && children}
    </View>
  );
}

const ROW_HEIGHT = 78;
const ROW_GAP = 8;
const BLOCK_GAP = 12;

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
    <Loading
      className="shrink overflow-hidden"
      style={{ gap: ROW_GAP, height: count * (ROW_HEIGHT + ROW_GAP) - ROW_GAP }}
    >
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
    <Loading className="opacity-60" style={{ height: sum(heights) + (heights.length - 1) * BLOCK_GAP }}>
      <Shimmer>
        <View style={{ gap: BLOCK_GAP }}>
          {heights.map((height, index) => (
            <View key={index} style={{ height, borderRadius: 20, backgroundColor }} />
          ))}
        </View>
      </Shimmer>
    </Loading>
  );
}
