import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BlocksSkeleton,
  EmptyState,
  Labelled,
  MenuRow,
  QueryView,
  RowGroup,
  ScrollBody,
  Text,
} from '@/components';
import { useLayout } from '@/hooks/useLayout';
import { useMerchantOverview } from '@/hooks/useMerchantOverview';
import { classes } from '@/lib/classes';
import { formatCount } from '@/lib/numbers';
import { useLinks } from '@/navigation/useLinks';
import { HEALTH_LOOKS, spokenCount } from './counts';
import { Funnel } from './Funnel';
import { PlanDonut } from './PlanDonut';

export function MerchantInsights() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { open } = useLinks();
  const overview = useMerchantOverview();
  const column = classes('gap-5', isWide && 'flex-1');

  return (
    <ScrollBody wide onRefresh={overview.refetch}>
      <QueryView query={overview} skeleton={<BlocksSkeleton heights={[340, 200, 180]} />}>
        {({ funnel, plans, health: states }) =>
          funnel[0]?.count ? (
            <View className={classes('gap-5', isWide && 'flex-row items-start')}>
              <View className={column}>
                <Labelled label={t('analytics.funnel')}>
                  <Funnel funnel={funnel} />
                </Labelled>
              </View>
              <View className={column}>
                {plans.length > 0 && (
                  <Labelled label={t('analytics.plans')}>
                    <PlanDonut plans={plans} />
                  </Labelled>
                )}
                <Labelled label={t('analytics.health')}>
                  <RowGroup>
                    {states.map(({ health, count }) => (
                      <MenuRow
                        key={health}
                        {...HEALTH_LOOKS[health]}
                        title={t(`analytics.states.${health}`)}
                        hint={t(`analytics.stateHints.${health}`)}
                        aria-label={spokenCount(
                          t(`analytics.states.${health}`),
                          count,
                          t(`analytics.stateHints.${health}`),
                        )}
                        trailing={
                          <Text variant="strong" weight="bold" tabular>
                            {formatCount(count)}
                          </Text>
                        }
                        onPress={() => open('Segment', { health })}
                      />
                    ))}
                  </RowGroup>
                </Labelled>
              </View>
            </View>
          ) : (
            <EmptyState icon="funnel-outline" title={t('analytics.empty')} hint={t('analytics.emptyHint')} />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}
