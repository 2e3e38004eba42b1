import Icon from 'common/Icon/Icon';
import {Label, Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const VARIANTS = {
  primary: {tone: 'onAccent', Type: Subheading},
  good: {tone: 'onAccent', Type: Subheading},
  outline: {tone: 'ink', Type: Label},
  danger: {tone: 'danger', Type: Label},
  well: {tone: 'ink', Type: Label},
  link: {tone: 'accent', Type: Label},
};

/** `label` names the button for screen readers when its title is not enough. */
const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  grow,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {tone, Type} = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      label={label}
      style={[styles.button, styles[variant], grow && styles.grow, style]}>
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Type tone={tone} style={styles.title}>
        {title}
      </Type>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  grow: {flexGrow: 1, flexShrink: 1},
  title: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: colors.accent},
  good: {backgroundColor: colors.good},
  outline: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  danger: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.danger,
  },
  well: {backgroundColor: colors.well, borderRadius: radius.field},
  link: {paddingHorizontal: 0},
}));

export default Button;
