import { useCallback, useState } from 'react';

const STEP_COUNT = 40;

/** Returns `[fraction, setFraction]`. It moves in steps, since each render takes time from the task. */
export function useProgress() {
  const [step, setStep] = useState(0);
  const setFraction = useCallback((fraction) => setStep(Math.round(fraction * STEP_COUNT)), []);
  return [step / STEP_COUNT, setFraction];
}
