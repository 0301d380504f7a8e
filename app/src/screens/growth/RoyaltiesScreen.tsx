import { formatMoney, type RoyaltyLine, RoyaltyPeriod, type RoyaltySummary } from '@payments-admin/contract';
import { t } from 'i18next';
import sortBy from 'lodash/sortBy';
import moment from 'moment';
import { useState } from 'react';
import {
  Chip,
  ChipRow,
  EmptyState,
  Hero,
  OptionSheet,
  PagedList,
  QueryView,
  RowCard,
  RowsSkeleton,
  Screen,
  Text,
} from '@/components';
import type { ReadState } from '@/hooks/usePagedList';
import { useRoyalties } from '@/hooks/useRoyalties';
import { readParam } from '@/lib/link-params';
import { ListDetail, useSelection } from '@/navigation/ListDetail';
import { useSignedIn } from '@/stores/session';
import { labelled, useLinkParams } from '../records';

const keyOf = ({ franchiseId, period }: RoyaltyLine): string => `${franchiseId} ${period}`;

/** "July 2026", "Q3 2026" or "2026". */
function periodName(period: string | undefined): string {
  if (!period) return t('growth.royalties.allPeriods');
  const month = moment(period, 'YYYY-MM', true);
  return month.isValid() ? month.format('MMMM YYYY') : period.split('-').reverse().join(' ');
}

/** One total for each currency, the reporting currency's first. */
function Totals({ summary, period }: { summary: ReadState<RoyaltySummary>; period?: string }) {
  const { info } = useSignedIn();
  const skeleton = <RowsSkeleton count={2} />;
  if (summary.isPlaceholderData) return skeleton;
  return (
    <QueryView quiet query={summary} skeleton={skeleton}>
      {({ totals }) => {
        const [first, ...others] = sortBy(totals, ({ currency }) => currency !== info.currency).map(
          ({ amountMinor, currency }) => formatMoney(amountMinor, currency),
        );
        return (
          <Hero label={t('growth.royalties.total', { period: periodName(period) })} figure={first}>
            {others.map((total) => (
              <Text key={total} variant="heading" color="on-hero" tabular>{`+ ${total}`}</Text>
            ))}
          </Hero>
        );
      }}
    </QueryView>
  );
}

const NoRoyalties = () => (
  <EmptyState icon="ribbon-outline" title={t('growth.royalties.empty')} hint={t('growth.royalties.about')} />
);

function RoyaltyList() {
  const { selectedId, select } = useSelection();
  const [params, setParams] = useLinkParams();
  const [isChoosing, setChoosing] = useState(false);
  const period = readParam(RoyaltyPeriod, params.period);
  const { lines, summary } = useRoyalties({ period });

  const toolbar = (
    <ChipRow>
      <Chip
        opens
        icon="calendar-outline"
        selected={Boolean(period)}
        label={periodName(period)}
        onPress={() => setChoosing(true)}
      />
    </ChipRow>
  );

  return (
    <Screen title={t('growth.royalties.title')} toolbar={toolbar}>
      <PagedList
        list={lines}
        keyOf={keyOf}
        groupOf={(line) => periodName(line.period)}
        header={Boolean(lines.data?.length) && <Totals summary={summary} period={period} />}
        empty={<NoRoyalties />}
        renderItem={(line) => (
          <RowCard
            title={line.franchiseName}
            value={formatMoney(line.amountMinor, line.currency)}
            selected={line.franchiseId === selectedId}
            onPress={() => select(line.franchiseId)}
          />
        )}
      />
      {isChoosing && (
        <OptionSheet
          title={t('growth.royalties.period')}
          options={labelled(['', ...(summary.data?.periods ?? [])], periodName)}
          value={period ?? ''}
          onChoose={(chosen) => setParams({ period: chosen || undefined })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

function Franchise({ id }: { id: string }) {
  const { lines, summary } = useRoyalties({ franchiseId: id });
  const [, setParams] = useLinkParams();
  return (
    <Screen title={lines.data?.[0]?.franchiseName ?? t('growth.royalties.franchise')}>
      <PagedList
        list={lines}
        keyOf={keyOf}
        header={Boolean(lines.data?.length) && <Totals summary={summary} />}
        empty={<NoRoyalties />}
        renderItem={(line) => (
          <RowCard
            title={periodName(line.period)}
            value={formatMoney(line.amountMinor, line.currency)}
            onPress={() => setParams({ id: undefined, period: line.period })}
          />
        )}
      />
    </Screen>
  );
}

export const RoyaltiesScreen = () => (
  <ListDetail
    list={<RoyaltyList />}
    detail={(id) => <Franchise id={id} />}
    placeholder={{
      icon: 'ribbon-outline',
      title: t('growth.royalties.choose'),
      hint: t('growth.royalties.about'),
    }}
  />
);
