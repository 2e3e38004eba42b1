import {ScrollView, StyleSheet} from 'react-native';
import {space} from 'theme/metrics';

/** A screen's scrolling column of cards. */
const Page = props => (
  <ScrollView
    {...props}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
  />
);

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
});

export default Page;
