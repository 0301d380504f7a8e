import {
  type Activity,
  type ComparedActivity,
  divideRounded,
  percentChange,
  percentOf,
  successRate,
} from '@payments-admin/contract';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

/** With fewer attempts than this, one payment moves a rate by more than five points. */
export const MIN_SAMPLE = 20;

/** Rates and changes are null where there is nothing to divide by. */
export interface Figures extends ComparedActivity {
  /** Volume less refunds, so it can be negative. */
  revenueMinor: number;
  share: number | null;
  averageMinor: number | null;
  successRate: number | null;
  /** In points. */
  successChange: number | null;
  refundRate: number | null;
  volumeChange: number | null;
  /** Volume where the previous period had none. */
  isNew: boolean;
  isSmallSample: boolean;
}

export const attemptsOf = ({ txCount, failedCount }: Activity): number => txCount + failedCount;

const sumActivity = (parts: readonly Activity[]): Activity => ({
  volumeMinor: sumBy(parts, 'volumeMinor'),
  txCount: sumBy(parts, 'txCount'),
  failedCount: sumBy(parts, 'failedCount'),
  refundedMinor: sumBy(parts, 'refundedMinor'),
});

/** The parts are all of one currency. The share is of `wholeMinor`, or else of the parts themselves. */
export function figuresOf(parts: readonly ComparedActivity[], wholeMinor?: number): Figures {
  const current = sumActivity(parts);
  const previous = sumActivity(parts.map((part) => part.previous));
  const { volumeMinor, txCount, failedCount, refundedMinor } = current;
  const rate = successRate(txCount, failedCount);
  const previousRate = successRate(previous.txCount, previous.failedCount);
  const attempts = attemptsOf(current);

  return {
    ...current,
    previous,
    revenueMinor: volumeMinor - refundedMinor,
    share: percentOf(volumeMinor, wholeMinor ?? volumeMinor),
    averageMinor: txCount === 0 ? null : divideRounded(volumeMinor, txCount),
    successRate: rate,
    successChange: rate === null || previousRate === null ? null : round(rate - previousRate, 1),
    refundRate: percentOf(refundedMinor, volumeMinor),
    volumeChange: percentChange(volumeMinor, previous.volumeMinor),
    isNew: volumeMinor > 0 && previous.volumeMinor === 0,
    isSmallSample: attempts > 0 && attempts < MIN_SAMPLE,
  };
}
