import {StyleSheet} from 'react-native';
import {Body} from 'common/Text/Text';
import {space} from 'theme/metrics';

/** A quiet line in a list card, such as what to do when it is empty. */
const Hint = ({children}) => (
  <Body tone="muted" style={styles.hint}>
    {children}
  </Body>
);

const styles = StyleSheet.create({hint: {paddingVertical: space.md}});

export default Hint;
