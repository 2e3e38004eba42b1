import {StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {capitalize} from 'rules/wording';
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
      style={!isShort && styles.chip}
    />
  ));

const styles = StyleSheet.create({chip: {flexGrow: 1}});

export default ModeChips;
