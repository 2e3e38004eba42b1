import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {capitalize} from 'rules/wording';
import {space} from 'theme/metrics';
import {MODE_TITLES} from './diceWording';

/** Advantage and disadvantage, of which at most one is on. */
const ModeChips = ({mode, isShort = false, onChange}) =>
  Object.entries(MODE_TITLES).map(([each, title]) => (
    <Chip
      key={each}
      title={isShort ? capitalize(each) : title}
      label={title}
      isOn={each === mode}
      onPress={() => onChange(each === mode ? 'normal' : each)}
      style={isShort ? styles.short : styles.wide}
    />
  ));

const styles = StyleSheet.create({
  short: {paddingHorizontal: space.xs},
  wide: {flexGrow: 1},
});

export default memo(ModeChips);
