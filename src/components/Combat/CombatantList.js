import {useEffect, useRef} from 'react';
import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import {concentrations} from 'rules/concentration';
import {activeIndex, statBlockOf} from 'rules/fight';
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
  const active = activeIndex(fight);
  const casters = concentrations(fight);

  const renderItem = ({item, index}) => (
    <CombatantRow
      combatant={item}
      statBlock={statBlockOf(fight, item)}
      isActive={index === active}
      isConcentrating={casters.has(item.id)}
      lastAttack={index === active ? fight.lastAttack : null}
      controls={controls}
    />
  );

  return (
    <CardList
      ref={useFollowTurn(active)}
      data={fight.combatants}
      renderItem={renderItem}
      ListEmptyComponent={
        <Hint>Nobody is left. Add a combatant, or undo.</Hint>
      }
    />
  );
};

export default CombatantList;
