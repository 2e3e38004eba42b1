import {useCallback, useRef, useState} from 'react';
import {failureMessage} from './failureMessage';

/**
 * For one-shot controls. `attempt(work)` ignores a second press while the work
 * runs, keeps a failure as `error`, and resolves to whether the work was done.
 */
export const useAttempt = () => {
  const isRunning = useRef(false);
  const [error, setError] = useState(null);

  const attempt = useCallback(async (work, fallbackMessage) => {
    if (isRunning.current) {
      return false;
    }
    isRunning.current = true;
    setError(null);
    try {
      await work();
      return true;
    } catch (failure) {
      setError(failureMessage(failure, fallbackMessage));
      return false;
    } finally {
      isRunning.current = false;
    }
  }, []);

  return {attempt, error};
};
