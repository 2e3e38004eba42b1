import {memo} from 'react';
import ListRow from 'common/ListRow/ListRow';
import {Subheading} from 'common/Text/Text';
import {dotted, formatNumber} from 'rules/wording';
import {MODE_TITLES, naturalsOf} from './diceWording';

const faceOf = ({sign, value, isDropped}) =>
  isDropped ? `(${value})` : sign * value;

const HistoryRow = ({roll, onRollAgain}) => (
  <ListRow
    title={dotted(roll.expression, roll.label)}
    label={`${roll.expression} gave ${roll.total}. Roll again`}
    caption={dotted(
      roll.dice.map(faceOf).join(', '),
      MODE_TITLES[roll.mode],
      ...naturalsOf(roll),
    )}
    onPress={() => onRollAgain(roll)}>
    <Subheading>{formatNumber(roll.total)}</Subheading>
  </ListRow>
);

export default memo(HistoryRow);
