import {useCallback, useEffect, useRef, useState} from 'react';
import {useQuery} from './useQuery';

const FIRST_PAGE = 20;

/**
 * `useQuery` for a `{count, rows}` list. The first page comes at once whatever
 * the list's size, and `loadRest` brings the others when the user scrolls.
 */
export const usePagedQuery = (load, input = {}) => {
  const inputText = JSON.stringify(input);
  const [scrolledInput, setScrolledInput] = useState(null);
  const isScrolled = scrolledInput === inputText;
  const query = useQuery(
    load,
    isScrolled ? input : {...input, limit: FIRST_PAGE},
  );

  const hasMore = query.data?.rows.length < query.data?.count;
  const latestInput = useRef(inputText);
  useEffect(() => {
    latestInput.current = inputText;
  }, [inputText]);

  // The same function from one keystroke to the next, so the list waits for its rows.
  const loadRest = useCallback(
    () => hasMore && setScrolledInput(latestInput.current),
    [hasMore],
  );

  return {...query, loadRest};
};
