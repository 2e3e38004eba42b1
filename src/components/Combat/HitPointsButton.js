import {memo} from 'react';
import {StyleSheet} from 'react-native';
import HealthBar from 'common/HealthBar/HealthBar';
import Touchable from 'common/Touchable/Touchable';
import HealthFigure from 'components/HitPoints/HealthFigure';
import {describeHealth} from 'components/HitPoints/healthWording';
import HitPointsSheet from 'components/HitPoints/HitPointsSheet';
import {TOUCH_SIZE} from 'theme/metrics';

const HitPointsButton = ({combatant, controls}) => {
  const {id, displayName, currentHp, maxHp} = combatant;
  return (
    <Touchable
      label={`${displayName} hit points, ${describeHealth(combatant)}`}
      onPress={() => controls.open(HitPointsSheet, {id})}
      style={styles.health}>
      <HealthFigure combatant={combatant} />
      {maxHp !== null && <HealthBar currentHp={currentHp} maxHp={maxHp} />}
    </Touchable>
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

export default memo(HitPointsButton);
