import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import {keepUnchanged} from 'rules/keepUnchanged';

const loaded = (last, fresh) => {
  const data = keepUnchanged(last.data, fresh);
  return last.status === 'loaded' && data === last.data
    ? last
    : {status: 'loaded', data};
};

/**
 * Dispatches `load(input)` when the screen comes into view and when the input
 * changes. The last `data` stays until new data comes, and a reply to an
 * outdated request is dropped. `status` is 'loading', 'loaded' or 'failed'.
 * `firstData` is for a screen that was handed its data as it opened.
 */
export const useQuery = (load, input = null, firstData) => {
  const dispatch = useDispatch();
  const [result, setResult] = useState({
    status: firstData ? 'loaded' : 'loading',
    data: firstData,
  });
  const latest = useRef(0);
  // Compared as text, so that callers can pass an object literal.
  const inputText = JSON.stringify(input);

  const reload = useCallback(() => {
    const request = ++latest.current;
    const settle = next => request === latest.current && setResult(next);
    dispatch(load(JSON.parse(inputText))).then(
      data => settle(last => loaded(last, data)),
      () => settle({status: 'failed', error: LOAD_FAILED}),
    );
  }, [dispatch, load, inputText]);

  useFocusEffect(reload);

  return {...result, reload};
};
