import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Choices from 'common/Choices/Choices';
import {space} from 'theme/metrics';

/** The switch between a screen's parts, under its header. */
const Segments = props => (
  <View style={styles.segments}>
    <Choices {...props} />
  </View>
);

const styles = StyleSheet.create({
  segments: {paddingHorizontal: space.lg, paddingBottom: space.sm},
});

export default memo(Segments);
