import {View} from 'react-native';
import {Caption, Heading} from 'common/Text/Text';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';

/** A row of tiles from `{caption: figure}`. */
const Figures = ({figures}) => {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {Object.entries(figures).map(([caption, figure]) => (
        <View
          key={caption}
          accessible
          role="group"
          aria-label={`${caption}: ${figure}`}
          style={styles.tile}>
          <Heading tone="accent">{figure}</Heading>
          <Caption>{caption}</Caption>
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  tile: {
    flexGrow: 1,
    minWidth: TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
}));

export default Figures;
