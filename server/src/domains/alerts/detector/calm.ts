/** Times are in milliseconds. */
export interface Standing {
  /** Since when every check has found all well. */
  calmSince: number | null;
  resolvedAt: number | null;
}

export const TROUBLED: Standing = { calmSince: null, resolvedAt: null };

/** An open alert's standing after a check. It must stay calm for a while, so that a fault that comes and goes is one alert. */
export function afterCheck(
  before: Pick<Standing, 'calmSince'>,
  isWell: boolean,
  now: number,
  calmMs: number,
): Standing {
  if (!isWell) return TROUBLED;
  const calmSince = before.calmSince ?? now;
  return { calmSince, resolvedAt: now - calmSince >= calmMs ? now : null };
}
