import {StyleSheet, View} from 'react-native';
import CardList from 'common/CardList/CardList';
import Chip from 'common/Chip/Chip';
import {findCombatant} from 'rules/fight';
import {space} from 'theme/metrics';
import DamageChips from './DamageChips';
import TargetRow from './TargetRow';

// The side that is being aimed at comes first, and the defeated last.
const likeliestFirst = (fight, firstId) => {
  const side = firstId ? findCombatant(fight, firstId).kind : 'player';
  const rank = ({kind, defeated}) => (defeated ? 2 : Number(kind !== side));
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
      ItemSeparatorComponent={null}
      renderItem={({item}) => (
        <TargetRow combatant={item} draft={draft} attack={attack} />
      )}
    />
  </>
);

const styles = StyleSheet.create({
  chips: {paddingHorizontal: space.lg, paddingBottom: space.xs},
});

export default TargetList;
