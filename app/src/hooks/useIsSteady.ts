import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 600;

/** False for a moment after a step or notice appears, when a tap was meant for what stood there before. */
export function useIsSteady(step: unknown): boolean {
  const [shown, setShown] = useState({ step, isSteady: false });
  if (shown.step !== step) setShown({ step, isSteady: false });

  useEffect(() => {
    if (step === undefined) return;
    const timer = setTimeout(() => setShown({ step, isSteady: true }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [step]);

  return step === undefined || shown.isSteady;
}
