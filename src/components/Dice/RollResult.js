import {View} from 'react-native';
import Card from 'common/Card/Card';
import {Inline} from 'common/Layout/Layout';
import {Body, Display, Heading, Subheading} from 'common/Text/Text';
import {dotted, formatNumber, signed} from 'rules/wording';
import {radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import {MODE_TITLES, naturalTone, naturalsOf} from './diceWording';

const RollResult = ({roll, note}) => {
  const styles = useStyles();
  const {label, expression, dice, modifier, total, mode} = roll;
  return (
    <Card>
      <View accessible role="status" aria-label={`Total ${total}`}>
        <Display tone="accent" style={styles.centred}>
          {formatNumber(total)}
        </Display>
        <Body tone="muted" style={styles.centred}>
          {dotted(label, expression, MODE_TITLES[mode], ...naturalsOf(roll))}
        </Body>
      </View>
      <Inline wrap style={styles.dice}>
        {dice.map((die, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={`d${die.sides} shows ${die.value}${
              die.isDropped ? ', dropped' : ''
            }`}
            style={styles.die}>
            <Heading
              tone={die.isDropped ? 'muted' : naturalTone(die)}
              style={die.isDropped && styles.dropped}>
              {die.sign * die.value}
            </Heading>
          </View>
        ))}
        {modifier !== 0 && <Subheading>{signed(modifier)}</Subheading>}
      </Inline>
      {note && (
        <Body tone="caution" style={styles.centred}>
          {note}
        </Body>
      )}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  centred: {textAlign: 'center'},
  dice: {justifyContent: 'center'},
  die: {
    minWidth: 44,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  dropped: {textDecorationLine: 'line-through'},
}));

export default RollResult;
