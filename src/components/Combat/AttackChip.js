import {memo} from 'react';
import Chip from 'common/Chip/Chip';
import {dotted, signed} from 'rules/wording';

/** `use` is its counter, if the attack can be made only so often. */
const AttackChip = ({attack, use, onAttack}) => (
  <Chip
    role="button"
    title={dotted(
      `${attack.name} ${attack.save ?? signed(attack.bonus)}`,
      use && `${use.left}/${use.max}`,
    )}
    disabled={use?.left === 0}
    onPress={() => onAttack(attack)}
  />
);

export default memo(AttackChip);
