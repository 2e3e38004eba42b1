import {Pressable, StyleSheet} from 'react-native';

/** The base of every control: a role, a name, and a look for pressed and off. */
const Touchable = ({role = 'button', label, disabled, style, ...props}) => (
  <Pressable
    {...props}
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

export default Touchable;
