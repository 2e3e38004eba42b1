import {memo} from 'react';
import {StyleSheet} from 'react-native';
import HealthBar from 'common/HealthBar/HealthBar';
import IconButton from 'common/IconButton/IconButton';
import Touchable from 'common/Touchable/Touchable';
import AddEffectSheet from 'components/Effects/AddEffectSheet';
import HealthFigure from 'components/HitPoints/HealthFigure';
import {describeHealth} from 'components/HitPoints/healthWording';
import HitPointsSheet from 'components/HitPoints/HitPointsSheet';
import {TOUCH_SIZE} from 'theme/metrics';

/** The right end of a row: add an effect, and change hit points. */
const CombatantButtons = ({combatant, controls}) => {
  const {id, displayName, currentHp, maxHp} = combatant;
  return (
    <>
      <IconButton
        icon="sparkles"
        tone="muted"
        label={`Add effect to ${displayName}`}
        onPress={() => controls.open(AddEffectSheet, {id})}
      />
      <Touchable
        label={`${displayName} hit points, ${describeHealth(combatant)}`}
        onPress={() => controls.open(HitPointsSheet, {id})}
        style={styles.health}>
        <HealthFigure combatant={combatant} />
        {maxHp !== null && <HealthBar currentHp={currentHp} maxHp={maxHp} />}
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  health: {
    minWidth: 64,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
});

export default memo(CombatantButtons);
