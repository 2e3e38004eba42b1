import {memo} from 'react';
import {View} from 'react-native';
import ListRow from 'common/ListRow/ListRow';
import {Subheading} from 'common/Text/Text';
import {dotted, formatNumber} from 'rules/wording';
import {themedStyles} from 'theme/useTheme';
import {MODE_TITLES, naturalsOf} from './diceWording';

const faceOf = ({sign, value, isDropped}) =>
  isDropped ? `(${value})` : sign * value;

/** Draws its own line, so that a new roll redraws none of the old ones. */
const HistoryRow = ({roll, onRollAgain}) => (
  <View style={useStyles().ruled}>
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
  </View>
);

const useStyles = themedStyles(colors => ({
  ruled: {borderTopWidth: 1, borderTopColor: colors.well},
}));

export default memo(HistoryRow);
