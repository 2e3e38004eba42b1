import {View} from 'react-native';
import {Stack} from 'common/Layout/Layout';
import {column, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** Holds a screen's totals and main buttons, just above the tab bar. */
const Dock = ({children}) => {
  const styles = useStyles();
  return (
    <View style={styles.dock}>
      <Stack style={styles.content}>{children}</Stack>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  dock: {
    borderTopWidth: 1,
    borderTopColor: colors.well,
    backgroundColor: colors.card,
  },
  content: {...column, paddingHorizontal: space.lg, paddingVertical: space.md},
}));

export default Dock;
