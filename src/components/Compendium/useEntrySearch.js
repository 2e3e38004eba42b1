import {useState} from 'react';
import {usePagedQuery} from 'hooks/usePagedQuery';
import {splitCount} from 'rules/search';
import {searchEntries} from 'store/actions';

/** The state of one EntryList. With `readsCount`, "4 gob" gives a `count` of 4. */
export const useEntrySearch = (kind, {readsCount = false} = {}) => {
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState({});
  const {count, text} = readsCount ? splitCount(typed) : {text: typed};
  const query = usePagedQuery(searchEntries, {kind, text, filters});
  return {kind, typed, setTyped, filters, setFilters, count, query};
};
