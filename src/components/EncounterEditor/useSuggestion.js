import {useLayoutEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useQuery} from 'hooks/useQuery';
import {suggestableLabels} from 'rules/difficulty';
import {loadCandidates, suggestMonsters} from 'store/actions';
import {selectSettings} from 'store/selectors';

/** A `group` for the party, suggested afresh whenever the wish changes. Null if nothing fits. */
export const useSuggestion = party => {
  const dispatch = useDispatch();
  const {difficultyMethod: method} = useSelector(selectSettings);
  const labels = suggestableLabels(method);
  const [wish, setWish] = useState({label: labels[1], avoid: null});
  const [filters, setFilters] = useState({});
  const [group, setGroup] = useState();
  const {data: monsters, error: loadError} = useQuery(loadCandidates, filters);

  useLayoutEffect(() => {
    if (monsters) {
      const levels = party.map(({level}) => level);
      setGroup(dispatch(suggestMonsters({...wish, levels, method, monsters})));
    }
  }, [dispatch, method, monsters, party, wish]);

  return {
    label: wish.label,
    labels,
    filters,
    setFilters,
    group,
    loadError,
    askFor: label => setWish({label, avoid: group ?? null}),
  };
};
