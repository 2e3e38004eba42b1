import {StyleSheet, View} from 'react-native';
import Badge from 'common/Badge/Badge';
import Icon from 'common/Icon/Icon';
import {Caption, Tag} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import EffectSheet from 'components/Effects/EffectSheet';
import {timeLeft} from 'components/Effects/effectWording';
import {healthBadges} from 'components/HitPoints/healthWording';
import {shownEffects} from 'rules/effects';
import {dotted} from 'rules/wording';
import {space} from 'theme/metrics';

const CHIP_SLOP = {top: space.sm, bottom: space.md};

const badgesOf = (combatant, isConcentrating) =>
  [
    combatant.initiative === null && {title: 'No initiative', hue: 'yellow'},
    ...healthBadges(combatant),
    isConcentrating && {title: 'Concentrating', hue: 'yellow'},
  ].filter(Boolean);

/** The line under a combatant's name: its AC, its state and its effects. */
const StatusChips = ({combatant, isActive, isConcentrating, controls}) => (
  <View style={styles.chips}>
    <View style={styles.fact}>
      <Icon name="shield" size={14} tone="muted" />
      <Caption accessibilityHint="Armor class">{combatant.ac ?? '–'}</Caption>
      {isActive && <Tag tone="accent">Now</Tag>}
    </View>
    {badgesOf(combatant, isConcentrating).map(badge => (
      <View key={badge.title} style={styles.fact}>
        <Badge {...badge} />
      </View>
    ))}
    {shownEffects(combatant).map(effect => (
      <Touchable
        key={effect.id}
        label={`${effect.name}, ${timeLeft(effect)}`}
        hitSlop={CHIP_SLOP}
        onPress={() =>
          controls.open(EffectSheet, {ownerId: combatant.id, effect})
        }
        style={styles.effect}>
        <Badge
          title={dotted(effect.name, effect.roundsLeft)}
          hue={effect.isCondition ? 'purple' : 'blue'}
        />
      </Touchable>
    ))}
  </View>
);

// Only effects take a press. The rest let it through to the row's details.
const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'none',
  },
  effect: {maxWidth: '100%'},
});

export default StatusChips;
