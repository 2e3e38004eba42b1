import {useCallback} from 'react';
import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import CombatantRow from './CombatantRow';
import {useFollowTurn} from './useFollowTurn';

const CombatantList = ({fight, controls}) => {
  const renderItem = useCallback(
    ({item}) => <CombatantRow id={item} controls={controls} />,
    [controls],
  );

  return (
    <CardList
      ref={useFollowTurn(fight)}
      data={fight.combatants.map(({id}) => id)}
      keyExtractor={String}
      ItemSeparatorComponent={null}
      renderItem={renderItem}
      ListEmptyComponent={
        <Hint>Nobody is left. Add a combatant, or undo.</Hint>
      }
    />
  );
};

export default CombatantList;
