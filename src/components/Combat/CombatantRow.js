import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import HealthBar from 'common/HealthBar/HealthBar';
import Icon from 'common/Icon/Icon';
import IconButton from 'common/IconButton/IconButton';
import {Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import AddEffectSheet from 'components/Effects/AddEffectSheet';
import DeathSaves from 'components/HitPoints/DeathSaves';
import HealthFigure from 'components/HitPoints/HealthFigure';
import {describeHealth} from 'components/HitPoints/healthWording';
import HitPointsSheet from 'components/HitPoints/HitPointsSheet';
import {isDying} from 'rules/deathSaves';
import {TOUCH_SIZE, radius, space} from 'theme/metrics';
import {themedStyles} from 'theme/useTheme';
import CombatantSheet from './CombatantSheet';
import InitiativeSheet from './InitiativeSheet';
import LegendaryChips from './LegendaryChips';
import MonsterActions from './MonsterActions';
import StatusChips from './StatusChips';

const CombatantRow = ({
  combatant,
  statBlock,
  isActive,
  isConcentrating,
  lastAttack,
  controls,
}) => {
  const styles = useStyles();
  const {id, displayName, initiative, maxHp, currentHp, defeated} = combatant;
  const tileTone = isActive ? 'onEmber' : 'ink';

  return (
    <View
      role="group"
      aria-label={displayName}
      style={[styles.card, isActive && styles.active]}>
      <View style={styles.line}>
        <Touchable
          label={`${displayName} initiative, ${initiative ?? 'not set'}`}
          onPress={() =>
            controls.open(InitiativeSheet, {combatants: [combatant]})
          }
          style={[styles.tile, isActive && styles.activeTile]}>
          {initiative === null ? (
            <Icon name="flag" tone={tileTone} />
          ) : (
            <Subheading tone={tileTone}>{initiative}</Subheading>
          )}
        </Touchable>
        <View style={styles.identity}>
          {/* Behind the name and the chips, so that a chip can be pressed by itself. */}
          <Touchable
            label={`${displayName} details`}
            onPress={() => controls.open(CombatantSheet, {id})}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.name}>
            <Subheading tone={defeated ? 'muted' : 'ink'}>
              {displayName}
            </Subheading>
          </View>
          <StatusChips
            combatant={combatant}
            isActive={isActive}
            isConcentrating={isConcentrating}
            controls={controls}
          />
        </View>
        <IconButton
          icon="sparkles"
          tone="muted"
          label={`Add effect to ${displayName}`}
          onPress={() => controls.open(AddEffectSheet, {id})}
          style={styles.effects}
        />
        <Touchable
          label={`${displayName} hit points, ${describeHealth(combatant)}`}
          onPress={() => controls.open(HitPointsSheet, {id})}
          style={styles.health}>
          <HealthFigure combatant={combatant} />
          {maxHp !== null && <HealthBar currentHp={currentHp} maxHp={maxHp} />}
        </Touchable>
      </View>
      {isActive && statBlock && !defeated && (
        <MonsterActions
          key={id}
          combatant={combatant}
          statBlock={statBlock}
          lastAttack={lastAttack}
          controls={controls}
        />
      )}
      {!isActive && !defeated && (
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

const TILE = TOUCH_SIZE - space.xs;

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  active: {borderColor: colors.ember, backgroundColor: colors.tint},
  line: {flexDirection: 'row', alignItems: 'center'},
  tile: {
    minWidth: TILE,
    minHeight: TILE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.well,
  },
  activeTile: {backgroundColor: colors.ember},
  identity: {
    flex: 1,
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    paddingLeft: space.sm,
  },
  name: {pointerEvents: 'none'},
  effects: {width: TILE},
  health: {
    minWidth: 68,
    minHeight: TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
  },
}));

export default memo(CombatantRow);
