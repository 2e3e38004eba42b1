import {memo, useCallback} from 'react';
import {shallowEqual, useSelector} from 'react-redux';
import CardList from 'common/CardList/CardList';
import Hint from 'common/Hint/Hint';
import {selectTurnOrder} from 'store/selectors';
import CombatantRow from './CombatantRow';
import {useFollowTurn} from './useFollowTurn';

// A turn or an attack resizes rows, so the list then places them in the same frame.
const isSameOrder = (a, b) =>
  a.activeIndex === b.activeIndex &&
  a.lastAttack === b.lastAttack &&
  shallowEqual(a.ids, b.ids);

const CombatantList = ({controls}) => {
  const order = useSelector(selectTurnOrder, isSameOrder);
  const renderItem = useCallback(
    ({item}) => <CombatantRow id={item} controls={controls} />,
    [controls],
  );

  return (
    <CardList
      ref={useFollowTurn(order)}
      data={order.ids}
      keyExtractor={String}
      renderItem={renderItem}
      ListEmptyComponent={
        <Hint>Nobody is left. Add a combatant, or undo.</Hint>
      }
    />
  );
};

export default memo(CombatantList);
