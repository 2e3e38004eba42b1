import Grid from 'common/Grid/Grid';
import {Body, Label} from 'common/Text/Text';
import {space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import Spans from './Spans';

const textOf = (spans = []) => spans.map(({text}) => text).join('');

// A column needs room for its longest word, and a little more if it is wordy.
const weightOf = cells => {
  const texts = cells.map(textOf);
  const longest = parts => Math.max(...parts.map(({length}) => length));
  return (
    longest(texts.flatMap(text => text.split(' '))) +
    Math.sqrt(longest(texts)) +
    1
  );
};

const RulesTable = ({header, rows, ...spanProps}) => {
  const styles = useStyles();
  const lines = [header, ...rows];
  const cellsOf = (cells, line) => {
    const Type = line === 0 ? Label : Body;
    return cells.map((spans, index) => (
      <Type key={index}>
        <Spans {...spanProps} spans={spans} />
      </Type>
    ));
  };
  return (
    <Grid
      rows={lines.map(cellsOf)}
      weights={header.map((_, index) =>
        weightOf(lines.map(cells => cells[index])),
      )}
      rowStyle={styles.row}
    />
  );
};

const useStyles = themedStyles(colors => ({
  row: {
    gap: space.sm,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.well,
  },
}));

export default RulesTable;
