import {StyleSheet, View} from 'react-native';
import IconButton from 'common/IconButton/IconButton';
import {Subheading} from 'common/Text/Text';

/** Reports the step, not the new value, so that every fast tap counts. */
const Stepper = ({name, value, min = 0, max, onStep}) => (
  <View style={styles.stepper}>
    <IconButton
      icon="subtract"
      variant="well"
      label={`One fewer ${name}`}
      disabled={value <= min}
      onPress={() => onStep(-1)}
    />
    <Subheading style={styles.value}>{value}</Subheading>
    <IconButton
      icon="add"
      variant="well"
      label={`One more ${name}`}
      disabled={value >= max}
      onPress={() => onStep(1)}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center'},
  value: {minWidth: 36, textAlign: 'center'},
});

export default Stepper;
