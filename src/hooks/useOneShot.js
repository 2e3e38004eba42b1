import {useCallback, useRef} from 'react';
import {notifyFailure} from 'common/Notice/notify';
import {DOUBLE_TAP_MS} from 'common/Touchable/isStrayTap';

/** Runs the work of a screen's one-shot control: a double tap counts once, and a failure shows. */
export const useOneShot = () => {
  const isLocked = useRef(false);

  return useCallback(async (work, fallbackMessage) => {
    if (isLocked.current) {
      return;
    }
    const unlock = () => {
      isLocked.current = false;
    };
    isLocked.current = true;
    try {
      await work();
      // A save is over long before the second half of a double tap lands.
      setTimeout(unlock, DOUBLE_TAP_MS);
    } catch (error) {
      notifyFailure(error, fallbackMessage);
      unlock();
    }
  }, []);
};
