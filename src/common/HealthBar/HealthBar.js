import {View} from 'react-native';
import {themedStyles} from 'theme/useTheme';

const levelOf = share => {
  if (share > 0.5) {
    return 'healthy';
  }
  return share > 0.25 ? 'bloodied' : 'critical';
};

/** Repeats the figures beside it, so screen readers are not told of it. */
const HealthBar = ({currentHp, maxHp, isLarge = false}) => {
  const styles = useStyles();
  const share = currentHp / maxHp;
  return (
    <View style={[styles.track, isLarge && styles.large]}>
      <View
        style={[
          styles.fill,
          styles[levelOf(share)],
          {width: `${share * 100}%`},
        ]}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  large: {height: 8},
  fill: {height: '100%'},
  healthy: {backgroundColor: colors.good},
  bloodied: {backgroundColor: colors.caution},
  critical: {backgroundColor: colors.danger},
}));

export default HealthBar;
