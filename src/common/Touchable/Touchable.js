import {useId} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {isStrayTap} from './isStrayTap';

/**
 * The base of every control: a role, a name, and a look for pressed and off.
 * With `repeatKey`, quick taps all count even as its label or its screen changes.
 */
const Touchable = ({
  role = 'button',
  label,
  repeatKey,
  disabled,
  onPress,
  style,
  ...props
}) => {
  const id = useId();

  const handlePress = event => {
    // A list reuses its controls, so the label is part of what identifies one.
    if (!isStrayTap(event, repeatKey ?? `${id} ${label}`)) {
      onPress();
    }
  };

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Touchable;
