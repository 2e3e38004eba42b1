import {useCallback, useEffect, useRef} from 'react';
import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import {activeIndex} from 'rules/fight';
import CombatantRow from './CombatantRow';

// Long enough for the rows that grew or shrank to be measured.
const SETTLE_MS = 100;

/** Keeps the active row second from the top, with those to come beneath it. */
const useFollowTurn = active => {
  const list = useRef(null);
  useEffect(() => {
    const index = Math.max(active - 1, 0);
    const timer = setTimeout(
      () => list.current.scrollToIndex({index, animated: true}),
      SETTLE_MS,
    );
    return () => clearTimeout(timer);
  }, [active]);
  return list;
};

const CombatantList = ({fight, controls}) => {
  const renderItem = useCallback(
    ({item}) => <CombatantRow id={item} controls={controls} />,
    [controls],
  );

  return (
    <CardList
      ref={useFollowTurn(activeIndex(fight))}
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
