import { useCallback, useEffect, useRef, useState } from 'react';
import { toAppError } from '../../catalog/errors';
import { useProgress } from './use-progress';

const IDLE_STATE = { isRunning: false, error: null };

/**
 * Tracks one cancelable task at a time. `run(task)` calls `task({ signal, onProgress })`, ignores a
 * second call while one is running, and stores a failure as `error`. Unmounting cancels the task.
 */
export function useTask(defaultErrorCode = 'unexpected') {
  const [state, setState] = useState(IDLE_STATE);
  const [progress, onProgress] = useProgress();
  const controllerRef = useRef(null);

  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(
    async (task) => {
      if (controllerRef.current) return;
      controllerRef.current = new AbortController();
      setState({ isRunning: true, error: null });
      onProgress(0);
      try {
        await task({ signal: controllerRef.current.signal, onProgress });
        setState(IDLE_STATE);
      } catch (cause) {
        const error = toAppError(cause, defaultErrorCode);
        setState({ ...IDLE_STATE, error: error.code === 'canceled' ? null : error });
      } finally {
        controllerRef.current = null;
      }
    },
    [defaultErrorCode, onProgress],
  );

  const clearError = () => setState((current) => ({ ...current, error: null }));

  return { ...state, progress, run, cancel, clearError };
}
