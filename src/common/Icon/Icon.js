import {memo} from 'react';
import {StyleSheet} from 'react-native';
import icons from 'assets/icons/index';
import {useTheme} from 'theme/useTheme';

const Icon = ({name, size = 20, tone = 'ink', isFilled = false}) => {
  const color = useTheme()[tone];
  const Drawing = icons[name];
  return (
    <Drawing
      aria-hidden
      width={size}
      height={size}
      color={color}
      fill={isFilled ? color : 'none'}
      style={styles.icon}
    />
  );
};

const styles = StyleSheet.create({icon: {flexShrink: 0}});

export default memo(Icon);
