import { Comparison, Currency, Period, ReportDay, ReportPeriod } from '@payments-admin/contract';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useState } from 'react';
import { readParam } from '@/lib/link-params';
import { rememberChoices, rememberedChoices, type ReportChoice } from '@/services/report-choices';
import { useSignedIn } from '@/stores/session';

export type ReportParams = { [Name in 'period' | 'firstDay' | 'lastDay' | 'currency' | 'compare']?: string };

type Chosen = Partial<ReportChoice>;

export interface ReportChooser extends ReportChoice {
  choose(chosen: Chosen): void;
}

function readLink(params: ReportParams, isHome: boolean): Chosen {
  const period = readParam<ReportPeriod>(isHome ? Period : ReportPeriod, params.period);
  const [firstDay, lastDay] = [params.firstDay, params.lastDay].map((day) => readParam(ReportDay, day));
  return pickBy({
    // A range that breaks a rule goes to the server, whose refusal says which.
    dates: !isHome && (firstDay ?? lastDay) ? { firstDay, lastDay } : period && { period },
    currency: readParam(Currency, params.currency),
    compare: readParam(Comparison, params.compare),
  });
}

const toParams = ({ dates, ...rest }: Chosen): ReportParams => ({
  ...(dates && { period: dates.period, firstDay: dates.firstDay, lastDay: dates.lastDay }),
  ...rest,
});

function recall(isHome: boolean): Chosen {
  const { homeDates, ...chosen } = rememberedChoices();
  return isHome ? pickBy({ dates: homeDates, currency: chosen.currency }) : chosen;
}

/** The parts of `chosen` that any of the others has otherwise. */
const unlike = (chosen: Chosen, ...others: Chosen[]): Chosen =>
  pickBy(chosen, (value, part) => others.some((other) => !isEqual(value, other[part as keyof Chosen])));

/**
 * A screen's dates, currency and comparison: those in its link, and for the rest those last chosen on any report.
 * Home has only its four periods, and keeps its last while the others show a month or a range.
 */
export function useReportChoice(): ReportChooser {
  const navigation = useNavigation();
  const { name, params = {} } = useRoute();
  const isFocused = useIsFocused();
  const isHome = name === 'Home';
  const usual: ReportChoice = {
    dates: { period: isHome ? 'today' : '30d' },
    currency: useSignedIn().info.currency,
    compare: 'previous',
  };
  const linked = readLink(params, isHome);
  const [carried] = useState(() => recall(isHome));
  const shown = { ...usual, ...carried, ...linked };

  const rememberLink = useEffectEvent(() => {
    if (isHome && !rememberedChoices().dates) rememberChoices({ dates: shown.dates });
    rememberChoices(unlike(linked, recall(isHome)));
  });
  const link = JSON.stringify(linked);
  useEffect(() => rememberLink(), [link]);

  // The link must say what is shown, also after coming back from a screen where it was changed.
  const catchUp = useEffectEvent(() => {
    const missed = unlike(recall(isHome), shown, { ...usual, ...linked });
    if (Object.keys(missed).length > 0) navigation.setParams(toParams(missed) as never);
  });
  useEffect(() => {
    if (isFocused) catchUp();
  }, [isFocused]);

  return {
    ...shown,
    choose(chosen) {
      rememberChoices(chosen);
      navigation.setParams(toParams(chosen) as never);
    },
  };
}
