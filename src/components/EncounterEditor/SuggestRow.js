import {useDispatch} from 'react-redux';
import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import ListRow from 'common/ListRow/ListRow';
import {useSheet} from 'common/Sheet/useSheet';
import {useOneShot} from 'hooks/useOneShot';
import {suggestMonsters} from 'store/actions';
import SuggestSheet from './SuggestSheet';
import {useStartCombat} from './useStartCombat';

/** Makes the first suggestion before the sheet opens, so that it slides in whole. */
const SuggestRow = ({encounter}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const once = useOneShot();
  const startCombat = useStartCombat(encounter);

  const open = async () => {
    const first = await dispatch(suggestMonsters(encounter.party));
    sheet.open(
      <SuggestSheet
        encounter={encounter}
        first={first}
        onStart={startCombat}
      />,
    );
  };

  return (
    <ListRow
      icon="wand"
      tone="accent"
      title="Suggest an encounter"
      onPress={() => once(open, LOAD_FAILED)}
    />
  );
};

export default SuggestRow;
