import {ScrollView, View, useWindowDimensions} from 'react-native';
import Grid from 'common/Grid/Grid';
import {Body, Label} from 'common/Text/Text';
import {textOf} from 'rules/statBlock/spans';
import {sum} from 'rules/sum';
import {space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import Spans from './Spans';

const LETTER_WIDTH = 8;
const WORDY_COLUMN_LETTERS = 22;

const longest = texts =>
  texts.reduce((most, {length}) => Math.max(most, length), 0);

// A column needs room for its longest word, and for its longest cell in four lines.
const widthOf = cells => {
  const texts = cells.map(textOf);
  const letters = Math.max(
    longest(texts.flatMap(text => text.split(' '))) + 1,
    Math.min(longest(texts) / 4, WORDY_COLUMN_LETTERS),
  );
  return letters * LETTER_WIDTH;
};

/** Fills the width, and scrolls sideways when it needs more. */
const RulesTable = ({header, rows, ...spanProps}) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const lines = [header, ...rows];
  const widths = header.map((_, index) =>
    widthOf(lines.map(cells => cells[index])),
  );
  const width = sum(widths) * fontScale + space.sm * (widths.length - 1);

  const cellsOf = (cells, line) => {
    const Type = line === 0 ? Label : Body;
    return cells.map((spans, index) => (
      <Type key={index}>
        <Spans {...spanProps} spans={spans} />
      </Type>
    ));
  };

  return (
    <ScrollView
      horizontal
      persistentScrollbar
      contentContainerStyle={styles.grow}>
      <View style={[styles.grow, {width}]}>
        <Grid
          rows={lines.map(cellsOf)}
          weights={widths}
          rowStyle={styles.row}
        />
      </View>
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  grow: {flexGrow: 1},
  row: {
    gap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.well,
  },
}));

export default RulesTable;
