import {memo} from 'react';
import {View} from 'react-native';
import {shallowEqual, useSelector} from 'react-redux';
import DeathSaves from 'components/HitPoints/DeathSaves';
import {isDying} from 'rules/deathSaves';
import {selectCombatantRow} from 'store/selectors';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import AddEffectButton from './AddEffectButton';
import CombatantName from './CombatantName';
import HitPointsButton from './HitPointsButton';
import InitiativeTile from './InitiativeTile';
import LegendaryChips from './LegendaryChips';
import MonsterActions from './MonsterActions';
import StatusChips from './StatusChips';

/**
 * Reads its own part of the fight, so that it redraws only when that changes.
 * Its parts take only the values that they show, so a wound redraws few of them.
 */
const CombatantRow = ({id, controls}) => {
  const styles = useStyles();
  const row = useSelector(state => selectCombatantRow(state, id), shallowEqual);
  if (!row) {
    return null;
  }
  const {combatant, statBlock, isActive, isConcentrating, lastAttack} = row;
  const {displayName, initiative, defeated, uses} = combatant;
  const shared = {id, displayName, controls};
  const isFighting = statBlock && !defeated;

  return (
    <View
      role="group"
      aria-label={displayName}
      style={[styles.card, isActive && styles.active]}>
      <View style={styles.line}>
        <InitiativeTile
          {...shared}
          initiative={initiative}
          isActive={isActive}
        />
        <View style={styles.middle}>
          <CombatantName {...shared} defeated={defeated} />
          <StatusChips
            combatant={combatant}
            controls={controls}
            isActive={isActive}
            isConcentrating={isConcentrating}
          />
        </View>
        <AddEffectButton {...shared} />
        <HitPointsButton combatant={combatant} controls={controls} />
      </View>
      {isFighting && isActive && (
        <MonsterActions
          key={id}
          id={id}
          uses={uses}
          controls={controls}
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
