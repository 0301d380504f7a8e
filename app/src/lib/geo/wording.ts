import { formatMoney, type TransactionSource } from '@payments-admin/contract';
import { t } from 'i18next';
import { formatCount, formatPercent, NO_VALUE } from '../numbers';
import { type Change, isSuccessLow, volumeMoveOf } from './changes';
import type { Figures } from './figures';
import type { Column } from './places';

export type FigureColumn = Exclude<Column, 'place'>;

function changeText({ isNew, volumeChange }: Figures): string {
  if (isNew) return t('geography.new');
  if (!volumeChange) return formatPercent(volumeChange);
  return `${volumeChange > 0 ? '+' : '−'}${formatPercent(Math.abs(volumeChange))}`;
}

export const cellTexts = (figures: Figures, currency: string): Record<FigureColumn, string> => ({
  volume: formatMoney(figures.volumeMinor, currency),
  share: formatPercent(figures.share),
  payments: formatCount(figures.txCount),
  average: figures.averageMinor === null ? NO_VALUE : formatMoney(figures.averageMinor, currency),
  success: formatPercent(figures.successRate),
  refunded: formatMoney(figures.refundedMinor, currency),
  refunds: formatPercent(figures.refundRate),
  revenue: formatMoney(figures.revenueMinor, currency),
  change: changeText(figures),
});

function spokenChange({ isNew, volumeChange }: Figures): string | false {
  if (isNew) return t('geography.spoken.new');
  if (!volumeChange) return volumeChange === 0 && t('geography.spoken.flat');
  const amount = formatPercent(Math.abs(volumeChange));
  return t(volumeChange > 0 ? 'geography.spoken.up' : 'geography.spoken.down', { amount });
}

/** A table row as a screen reader says it. Figures that have no value are left unsaid. */
export function rowSentence(name: string, figures: Figures, currency: string): string {
  const cells = cellTexts(figures, currency);
  const { txCount: count } = figures;
  return [
    count > 0
      ? t('geography.spoken.volume', { ...cells, name, count })
      : t('geography.spoken.none', { name }),
    spokenChange(figures),
    figures.successRate !== null &&
      t(isSuccessLow(figures) ? 'geography.spoken.low' : 'geography.spoken.success', cells),
    count > 0 && t('geography.spoken.averages', cells),
    figures.refundedMinor > 0 && t('geography.spoken.revenue', cells),
    figures.isSmallSample && t('geography.spoken.small'),
  ]
    .filter(Boolean)
    .join(' ');
}

export function changeSentence({ kind, place: { figures } }: Change, currency: string): string {
  const { success, volume } = cellTexts(figures, currency);
  if (kind === 'low')
    return t('geography.changes.low', { success, failed: formatCount(figures.failedCount) });
  if (kind === 'success')
    return t('geography.changes.success', {
      success,
      points: Math.abs(figures.successChange ?? 0).toFixed(1),
    });

  const move = volumeMoveOf(figures);
  const amount = formatMoney(Math.abs(move), currency);
  if (figures.isNew) return t('geography.changes.new', { volume });
  if (figures.volumeMinor === 0) return t('geography.changes.stopped', { amount });
  const percent = formatPercent(Math.abs(figures.volumeChange ?? 0));
  return t(move > 0 ? 'geography.changes.up' : 'geography.changes.down', { amount, percent });
}

export const sourcesText = (sources: readonly TransactionSource[]): string =>
  sources.map((source) => t(`payments.source.${source}`)).join(', ') || t('geography.allSources');
