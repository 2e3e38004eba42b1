import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {TOUCH_SIZE, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import Notice from './Notice';

const FloatingNotice = props => (
  <Notice {...props} style={useStyles().floating} />
);

const TOASTS = {
  notice: ({isVisible, props}) => isVisible && <FloatingNotice {...props} />,
};

const NoticeHost = () => {
  const {top} = useSafeAreaInsets();
  return <Toast config={TOASTS} type="notice" topOffset={top + space.sm} />;
};

const useStyles = themedStyles(colors => ({
  floating: {
    alignSelf: 'stretch',
    minHeight: 56,
    // Leaves the header's Back and menu buttons free.
    marginHorizontal: TOUCH_SIZE,
    borderWidth: 1,
    backgroundColor: colors.isDark ? colors.well : colors.card,
    boxShadow: `0 4px 16px ${colors.scrim}33`,
  },
}));

export default NoticeHost;
