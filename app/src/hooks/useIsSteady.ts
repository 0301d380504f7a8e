import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** False for a moment after `step` changes, when a tap was meant for what stood there before. */
export function useIsSteady(step: string): boolean {
  const [shown, setShown] = useState({ step, isSteady: false });
  if (shown.step !== step) setShown({ step, isSteady: false });

  useEffect(() => {
    const timer = setTimeout(() => setShown({ step, isSteady: true }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return shown.isSteady;
}
