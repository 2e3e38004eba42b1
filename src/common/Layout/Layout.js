import {StyleSheet, View} from 'react-native';
import {space} from 'theme/metrics';

/** Children side by side. With `wrap`, those that don't fit start a new line. */
export const Inline = ({wrap, style, ...props}) => (
  <View {...props} style={[styles.inline, wrap && styles.wrap, style]} />
);

/** Children one under another. */
export const Stack = ({style, ...props}) => (
  <View {...props} style={[styles.stack, style]} />
);

/** Takes the room that its siblings leave. */
export const Fill = ({style, ...props}) => (
  <View {...props} style={[styles.fill, style]} />
);

const styles = StyleSheet.create({
  inline: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  wrap: {flexWrap: 'wrap'},
  stack: {gap: space.sm},
  fill: {flex: 1},
});
