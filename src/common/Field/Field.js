import {StyleSheet, View} from 'react-native';
import ErrorText from 'common/ErrorText/ErrorText';
import {Tag} from 'common/Text/Text';
import {space} from 'theme/metrics';

/** A label above an input, and its error below. */
const Field = ({label, error, children}) => (
  <View style={styles.field}>
    <Tag tone="muted">{label}</Tag>
    {children}
    <ErrorText message={error} />
  </View>
);

const styles = StyleSheet.create({field: {gap: space.xs}});

export default Field;
