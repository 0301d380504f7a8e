import { groupThousands } from '@payments-admin/contract';

export const NO_VALUE = '—';

export const formatCount = (count: number): string => groupThousands(count);

/** Takes a percentage, as the contract's rates are: 97.25 is not 0.9725. */
export const formatPercent = (percent: number | null): string =>
  percent === null ? NO_VALUE : `${percent.toFixed(1).replace(/\d+/, groupThousands)}%`;
