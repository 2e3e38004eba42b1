import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useQuery} from 'hooks/useQuery';
import {suggestableLabels} from 'rules/difficulty';
import {suggestMonsters} from 'store/actions';
import {selectSettings} from 'store/selectors';

/** A group for the party, suggested afresh whenever the wish changes. */
export const useSuggestion = party => {
  const {difficultyMethod: method} = useSelector(selectSettings);
  const labels = suggestableLabels(method);
  const [wish, setWish] = useState({
    label: labels[1],
    filters: {},
    avoid: null,
  });
  const levels = party.map(({level}) => level);
  const {data: group, error: loadError} = useQuery(suggestMonsters, {
    ...wish,
    levels,
    method,
  });

  return {
    ...wish,
    labels,
    group,
    loadError,
    ask: changes => setWish({...wish, ...changes, avoid: group ?? null}),
  };
};
