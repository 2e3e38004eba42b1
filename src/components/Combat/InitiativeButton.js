import {useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import {useOneShot} from 'hooks/useOneShot';
import {rollInitiative, unrolled} from 'rules/initiative';
import {selectOpenFight, selectSettings} from 'store/selectors';
import InitiativeSheet from './InitiativeSheet';

/** Rolls for the monsters that lack an initiative, then asks each player who does. */
const InitiativeButton = ({controls}) => {
  const fight = useSelector(selectOpenFight);
  const {groupInitiative} = useSelector(selectSettings);
  const once = useOneShot();
  const hasMonsters = unrolled(fight, 'monster').length > 0;
  const players = unrolled(fight, 'player').sort((a, b) => a.order - b.order);

  const settle = async () => {
    if (hasMonsters) {
      await controls.play(rollInitiative, {byKind: groupInitiative});
    }
    if (players.length > 0) {
      controls.open(InitiativeSheet, {ids: players.map(({id}) => id)});
    }
  };

  return (
    <Button
      title={hasMonsters ? 'Roll initiative' : 'Enter initiative'}
      icon="d20"
      onPress={() => once(settle)}
    />
  );
};

export default InitiativeButton;
