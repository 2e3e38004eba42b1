import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import DeathSaves from 'components/HitPoints/DeathSaves';
import {isDying} from 'rules/deathSaves';
import {selectCombatantRow} from 'store/selectors';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import CombatantButtons from './CombatantButtons';
import CombatantName from './CombatantName';
import InitiativeTile from './InitiativeTile';
import LegendaryChips from './LegendaryChips';
import MonsterActions from './MonsterActions';
import StatusChips from './StatusChips';

/** Reads its own part of the fight, so that it redraws only when that changes. */
const CombatantRow = ({id, controls}) => {
  const styles = useStyles();
  const row = useSelector(state => selectCombatantRow(state, id), shallowEqual);
  if (!row) {
    return null;
  }
  const {combatant, statBlock, isActive, isConcentrating, lastAttack} = row;
  const shared = {combatant, controls};
  const isFighting = statBlock && !combatant.defeated;

  return (
    <View
      role="group"
      aria-label={combatant.displayName}
      style={[styles.card, isActive && styles.active]}>
      <View style={styles.line}>
        <InitiativeTile {...shared} isActive={isActive} />
        <View style={styles.middle}>
          <CombatantName {...shared} />
          <StatusChips
            {...shared}
            isActive={isActive}
            isConcentrating={isConcentrating}
          />
        </View>
        <CombatantButtons {...shared} />
      </View>
      {isFighting && isActive && (
        <MonsterActions
          key={id}
          {...shared}
          statBlock={statBlock}
          lastAttack={lastAttack}
        />
      )}
      {isFighting && !isActive && (
        <LegendaryChips combatant={combatant} onPlay={controls.tap} />
      )}
      {isDying(combatant) && (
        <DeathSaves
          combatant={combatant}
          onPlay={isActive ? controls.tap : undefined}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.ember, backgroundColor: colors.tint},
  line: {flexDirection: 'row', alignItems: 'center'},
  middle: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingLeft: space.sm,
  },
}));

export default memo(CombatantRow);
