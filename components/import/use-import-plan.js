import { useEffect, useState } from 'react';
import { toAppError } from '../../catalog/errors';
import { previewImport } from '../../global/backup-import';
import { useProgress } from '../ui/use-progress';

/**
 * Plans the import of `source` again whenever `choices` change. The previous `plan` stays on screen
 * meanwhile, and `isCurrent` tells whether it belongs to these choices and may be confirmed.
 */
export function useImportPlan(source, choices) {
  const [result, setResult] = useState({ choices: null, plan: null, error: null });
  const [progress, setProgress] = useProgress();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    previewImport(source, choices, { signal, onProgress: setProgress }).then(
      (plan) => setResult({ choices, plan, error: null }),
      (error) => {
        if (!signal.aborted) {
          setResult({ choices, plan: null, error: toAppError(error, 'unexpected') });
        }
      },
    );
    return () => controller.abort();
  }, [source, choices, setProgress]);

  return {
    plan: result.plan,
    error: result.error,
    isCurrent: result.choices === choices,
    progress,
  };
}
