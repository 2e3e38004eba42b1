import Chip from 'common/Chip/Chip';
import {stepUse} from 'rules/uses';

/** One of a monster's limited abilities. A tap spends a use. */
const UseChip = ({id, use: {name, left, max}, onPlay, style}) => (
  <Chip
    role="button"
    repeatKey={name}
    title={`${name} ${left}/${max}`}
    label={`Use ${name}, ${left} left`}
    disabled={left === 0}
    onPress={() => onPlay(stepUse, {id, name, step: -1})}
    style={style}
  />
);

export default UseChip;
