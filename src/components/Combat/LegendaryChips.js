import {StyleSheet} from 'react-native';
import {Inline} from 'common/Layout/Layout';
import {isLegendary} from 'rules/uses';
import {space} from 'theme/metrics';
import UseChip from './UseChip';

/** What a boss can spend while it is someone else's turn. */
const LegendaryChips = ({combatant: {id, uses}, onPlay}) =>
  uses.some(isLegendary) && (
    <Inline>
      {uses.filter(isLegendary).map(use => (
        <UseChip
          key={use.name}
          id={id}
          use={use}
          onPlay={onPlay}
          style={styles.chip}
        />
      ))}
    </Inline>
  );

const styles = StyleSheet.create({
  chip: {flex: 1, alignSelf: 'stretch', paddingHorizontal: space.sm},
});

export default LegendaryChips;
