import {useSelector} from 'react-redux';
import {loadEncounter} from 'store/actions';
import {selectEncounter} from 'store/selectors';
import {useQuery} from './useQuery';

/** Like `useQuery`, but its `data` follows every edit of the encounter. */
export const useEncounter = id => ({
  ...useQuery(loadEncounter, id),
  data: useSelector(state => selectEncounter(state, id)),
});
