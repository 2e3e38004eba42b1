import {View} from 'react-native';
import {hueOf} from 'common/Badge/hues';
import Grid from 'common/Grid/Grid';
import {Caption, Tag} from 'common/Text/Text';
import {formatNumber} from 'rules/wording';
import {space} from 'theme/metrics';
import {themedStyles, useTheme} from 'theme/useTheme';

// The last band has no end, so it is drawn as reaching twice its start.
const shareOfBand = (xp, {from}, next) =>
  Math.min((xp - from) / ((next?.from ?? from * 2) - from), 1);

/** The party's thresholds, with a marker where this encounter falls. */
const DifficultyMeter = ({rating: {label, adjustedXp, bands}}) => {
  const styles = useStyles();
  const {hues} = useTheme();

  const cellOf = (band, index) => {
    const figure = band.limit === null ? '' : formatNumber(band.limit);
    const share = shareOfBand(adjustedXp, band, bands[index + 1]);
    return (
      <View key={band.label} accessible style={styles.band}>
        <View
          style={[styles.bar, {backgroundColor: hues[hueOf(band.label)].bar}]}>
          {band.label === label && (
            <View style={[styles.marker, {left: `${share * 100}%`}]} />
          )}
        </View>
        <Caption>
          {`${band.label}\n`}
          <Tag tone="muted">{figure}</Tag>
        </Caption>
      </View>
    );
  };

  return <Grid rows={[bands.map(cellOf)]} />;
};

const MARKER = 14;

const useStyles = themedStyles(colors => ({
  band: {flexGrow: 1, gap: space.xs, paddingTop: space.xs, paddingRight: 2},
  bar: {
    justifyContent: 'center',
    height: 8,
    paddingRight: MARKER,
    borderRadius: 4,
  },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: MARKER / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.ink,
  },
}));

export default DifficultyMeter;
