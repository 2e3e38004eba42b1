import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Fill} from 'common/Layout/Layout';
import {column} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import Header from './Header';

/** A page: its header, its content, and a `dock` under the thumb. */
const Screen = ({dock, children, ...header}) => {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        {paddingTop: top, paddingLeft: left, paddingRight: right},
      ]}>
      <Fill style={styles.column}>
        <Header {...header} />
        {children}
      </Fill>
      {dock}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  column,
}));

export default Screen;
