import IconButton from 'common/IconButton/IconButton';
import MenuButton from 'common/MenuButton/MenuButton';
import AddCombatantSheet from './AddCombatantSheet';
import FightLogSheet from './FightLogSheet';

const CombatMenu = ({encounterId, controls, onOpenEditor, onEnd}) => (
  <>
    <IconButton
      icon="addPerson"
      label="Add combatant"
      onPress={() => controls.open(AddCombatantSheet)}
    />
    <MenuButton
      title="Combat"
      items={[
        {
          title: 'Fight log',
          icon: 'log',
          onPress: () => controls.open(FightLogSheet, {encounterId}),
        },
        {title: 'Notes and treasure', icon: 'gem', onPress: onOpenEditor},
        {title: 'End combat', icon: 'flag', onPress: onEnd},
      ]}
    />
  </>
);

export default CombatMenu;
