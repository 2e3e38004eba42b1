import {useDispatch} from 'react-redux';
import {notifyFailure} from 'common/Notice/notify';
import {shareRecord} from 'store/actions';

/** The menu item that hands one record to the share sheet. */
export const useShareItem = (kind, id) => {
  const dispatch = useDispatch();
  return {
    title: 'Share',
    icon: 'share',
    onPress: () =>
      dispatch(shareRecord({kind, id})).catch(error =>
        notifyFailure(error, "Couldn't share"),
      ),
  };
};
