import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import {stepUse} from 'rules/uses';

// Legendary actions and resistance are spent on other combatants' turns.
const isLegendary = ({name}) => name.startsWith('Legendary');

/** A monster's limited abilities. A tap spends one use. Its spells are in its details. */
const UseChips = ({combatant: {id, uses}, isActive, onPlay}) => {
  const shown = uses.filter(
    use => !use.isSpell && isLegendary(use) !== isActive,
  );
  return (
    shown.length > 0 && (
      <Inline wrap>
        {shown.map(({name, left, max}) => (
          <Chip
            key={name}
            role="button"
            title={`${name} ${left}/${max}`}
            label={`Use ${name}, ${left} left`}
            disabled={left === 0}
            onPress={() => onPlay(stepUse, {id, name, step: -1})}
          />
        ))}
      </Inline>
    )
  );
};

export default UseChips;
