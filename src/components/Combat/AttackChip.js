import Chip from 'common/Chip/Chip';
import {dotted, signed} from 'rules/wording';

/** `use` is its counter, if the attack can be made only so often. */
const AttackChip = ({attack: {name, save, bonus}, use, onPress}) => (
  <Chip
    role="button"
    title={dotted(
      `${name} ${save ?? signed(bonus)}`,
      use && `${use.left}/${use.max}`,
    )}
    disabled={use?.left === 0}
    onPress={onPress}
  />
);

export default AttackChip;
