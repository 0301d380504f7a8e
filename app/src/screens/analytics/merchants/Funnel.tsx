import { type MerchantOverview, percentOf } from '@payments-admin/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Icon, Stepper, Text, Touchable } from '@/components';
import { formatCount, formatPercent } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import { useColors } from '@/theme';
import { spokenCount } from './counts';

const BAR = { height: 8, rx: 4 };

export function Funnel({ funnel }: Pick<MerchantOverview, 'funnel'>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { open } = useLinks();
  const labels = funnel.map(({ stage }) => t(`analytics.stages.${stage}`));

  return (
    <Card className="gap-2">
      <View className="-mx-3">
        <Stepper
          labels={labels}
          done={funnel.filter(({ count }) => count > 0).length}
          aria-label={labels.join(', ')}
        />
      </View>
      {funnel.map(({ stage, count }, index) => {
        const label = t(`analytics.stages.${stage}`);
        const converted = percentOf(count, funnel[index - 1]?.count ?? 0);
        const conversion =
          converted === null ? undefined : t('analytics.conversion', { percent: formatPercent(converted) });
        return (
          <Touchable
            key={stage}
            aria-label={spokenCount(label, count, conversion)}
            onPress={() => open('Segment', { stage })}
            className="min-h-12 justify-center gap-1.5 py-1"
          >
            <View className="flex-row items-center gap-1">
              <Text variant="label" className="flex-1">
                {label}
              </Text>
              <Text variant="label" weight="bold" tabular>
                {formatCount(count)}
              </Text>
              <Icon name="chevron-forward" size={14} />
            </View>
            <Svg width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={colors.outline} />
              <Rect
                {...BAR}
                width={`${percentOf(count, funnel[0]?.count ?? 0) ?? 0}%`}
                fill={colors.primary}
              />
            </Svg>
            {conversion !== undefined && <Text variant="caption">{conversion}</Text>}
          </Touchable>
        );
      })}
    </Card>
  );
}
