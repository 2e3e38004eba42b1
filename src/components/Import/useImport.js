import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {failureMessage} from 'common/Attempt/failureMessage';
import {applyImport, readImport} from 'store/actions';

// Reading holds the thread, so the sheet gets time to show that it is working.
const SHOW_SHEET_MS = 50;

/**
 * Takes a file through an import. `step` is 'working', then 'conflict' if ids
 * already exist, and ends as 'done' with a `summary` or 'failed' with an `error`.
 */
export const useImport = (file, onImported) => {
  const dispatch = useDispatch();
  const [state, setState] = useState({step: 'working'});
  const isWriting = useRef(false);

  const write = useCallback(
    async (plan, onConflict) => {
      if (isWriting.current) {
        return;
      }
      isWriting.current = true;
      setState({step: 'working'});
      try {
        const summary = await dispatch(applyImport(plan, onConflict));
        setState({step: 'done', summary});
        onImported?.(summary);
      } catch (failure) {
        isWriting.current = false;
        setState({
          step: 'failed',
          error: failureMessage(failure),
          retry: () => write(plan, onConflict),
        });
      }
    },
    [dispatch, onImported],
  );

  useEffect(() => {
    const read = async () => {
      try {
        const plan = await dispatch(readImport(file));
        if (plan.conflictCount > 0) {
          setState({
            step: 'conflict',
            count: plan.conflictCount,
            resolve: onConflict => write(plan, onConflict),
          });
        } else {
          await write(plan, 'keepBoth');
        }
      } catch (failure) {
        setState({
          step: 'failed',
          error: failureMessage(failure, "Couldn't read this file"),
        });
      }
    };
    const timer = setTimeout(read, SHOW_SHEET_MS);
    return () => clearTimeout(timer);
  }, [dispatch, file, write]);

  return state;
};
