import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {notifyFailure} from 'common/Notice/notify';

/**
 * `dispatch` for a screen's repeatable controls: each tap counts, and a failure
 * shows. Resolves to whether it was saved.
 */
export const useSave = () => {
  const dispatch = useDispatch();
  return useCallback(
    async thunk => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        notifyFailure(error);
        return false;
      }
    },
    [dispatch],
  );
};
