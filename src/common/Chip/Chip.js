import Icon from 'common/Icon/Icon';
import {Body, Label} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

const SLOP = 2;

/** A choice (role checkbox or radio), or a small button (role button). */
const Chip = ({
  title,
  label = title,
  icon,
  role = 'checkbox',
  isOn = false,
  style,
  ...props
}) => {
  const styles = useStyles();
  const Type = isOn ? Label : Body;
  const tone = isOn ? 'onAccent' : 'ink';
  return (
    <Touchable
      {...props}
      role={role}
      label={label}
      aria-checked={role === 'button' ? undefined : isOn}
      hitSlop={SLOP}
      style={[styles.chip, isOn && styles.on, style]}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Type tone={tone} style={styles.title}>
        {title}
      </Type>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE - 2 * SLOP,
    minWidth: TOUCH_SIZE - 2 * SLOP,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  on: {backgroundColor: colors.accent, borderColor: colors.accent},
  title: {flexShrink: 1, textAlign: 'center'},
}));

export default Chip;
