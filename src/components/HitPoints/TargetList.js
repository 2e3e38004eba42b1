import {StyleSheet, View} from 'react-native';
import CardList from 'common/CardList/CardList';
import Chip from 'common/Chip/Chip';
import {findCombatant} from 'rules/fight';
import {space} from 'theme/metrics';
import DamageChips from './DamageChips';
import TargetRow from './TargetRow';

// The first target, then the rest of that side, then the others, then the defeated.
const likeliestFirst = (fight, firstId) => {
  const side = firstId ? findCombatant(fight, firstId).kind : 'player';
  const rank = ({id, kind, defeated}) =>
    [id === firstId, !defeated && kind === side, !defeated, true].indexOf(true);
  return [...fight.combatants].sort((a, b) => rank(a) - rank(b));
};

const TargetList = ({fight, id, attack, draft, onEditAmount}) => (
  <>
    <View style={styles.chips}>
      <DamageChips draft={draft}>
        {draft.hasAmount && (
          <Chip
            role="button"
            icon="edit"
            title={`Amount ${draft.amount}`}
            onPress={onEditAmount}
          />
        )}
      </DamageChips>
    </View>
    <CardList
      data={likeliestFirst(fight, id)}
      renderItem={({item}) => (
        <TargetRow
          combatant={item}
          draft={draft}
          attack={attack?.save ? null : attack}
        />
      )}
    />
  </>
);

const styles = StyleSheet.create({
  chips: {paddingHorizontal: space.lg, paddingBottom: space.xs},
});

export default TargetList;
