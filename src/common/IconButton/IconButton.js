import Icon from 'common/Icon/Icon';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const IconButton = ({icon, variant, tone, isFilled, style, ...props}) => {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.button, styles[variant], style]}>
      <Icon
        name={icon}
        size={22}
        tone={variant === 'primary' ? 'onAccent' : tone}
        isFilled={isFilled}
      />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  primary: {backgroundColor: colors.accent, borderRadius: radius.card},
  well: {backgroundColor: colors.well, borderRadius: radius.field},
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
}));

export default IconButton;
