import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {themedStyles, useTheme} from 'theme/useTheme';

/** The whole app shrinks above the keyboard, so docks and sheets stay in reach. */
const AppFrame = ({children}) => {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {children}
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {flex: 1, backgroundColor: colors.page},
}));

export default AppFrame;
