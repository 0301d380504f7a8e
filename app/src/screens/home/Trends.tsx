import type { PlaceTrend } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BlocksSkeleton, Card, QueryView, SectionLabel } from '@/components';
import type { ReadState } from '@/hooks/usePagedList';
import { TrendChart } from '../analytics/place/TrendChart';

const MEASURES = ['volume', 'success'] as const;
const CHART_HEIGHT = 56;

export function Trends({ trend }: { trend: ReadState<PlaceTrend> }) {
  const { t } = useTranslation();
  return (
    <QueryView quiet query={trend} skeleton={<BlocksSkeleton heights={[190]} />}>
      {(shown) => (
        <Card className="flex-row flex-wrap gap-x-6 gap-y-4">
          {MEASURES.map((measure) => (
            <View key={measure} className="grow basis-56 gap-2">
              <SectionLabel>{t(`geography.place.measures.${measure}`)}</SectionLabel>
              <TrendChart trend={shown} measure={measure} height={CHART_HEIGHT} />
            </View>
          ))}
        </Card>
      )}
    </QueryView>
  );
}
