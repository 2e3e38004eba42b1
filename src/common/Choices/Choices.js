import {StyleSheet} from 'react-native';
import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import {space} from 'theme/metrics';

/** One of a few `{value, title}` options, as chips that share each line. */
const Choices = ({label, options, value, onChange}) => (
  <Inline wrap role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={option.title}
        role="radio"
        title={option.title}
        isOn={option.value === value}
        onPress={() => onChange(option.value)}
        style={styles.choice}
      />
    ))}
  </Inline>
);

const styles = StyleSheet.create({
  choice: {flexGrow: 1, paddingHorizontal: space.xs},
});

export default Choices;
