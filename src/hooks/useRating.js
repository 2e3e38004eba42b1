import {useSelector} from 'react-redux';
import {rateEncounter} from 'rules/difficulty';
import {selectSettings} from 'store/selectors';

/** An encounter's difficulty by the method chosen in Settings, with a `title` to show. */
export const useRating = ({party, monsters}) => {
  const {difficultyMethod} = useSelector(selectSettings);
  const levels = party.map(({level}) => level);
  const rating = rateEncounter({levels, monsters}, difficultyMethod);
  return {...rating, title: rating.label ?? 'Add party and monsters'};
};
