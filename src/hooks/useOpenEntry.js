import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import {notifyFailure} from 'common/Notice/notify';
import {ENTRY_DETAIL} from 'navigation/routes';
import {loadEntry} from 'store/actions';

/** Opens an entry by its id. It is read first, so that its page slides in whole. */
export const useOpenEntry = kind => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return useCallback(
    id =>
      dispatch(loadEntry({kind, id})).then(
        // After the first half of a double tap, this screen is already covered.
        entry =>
          navigation.isFocused() &&
          navigation.push(ENTRY_DETAIL, {kind, id, entry}),
        error => notifyFailure(error, LOAD_FAILED),
      ),
    [dispatch, kind, navigation],
  );
};
