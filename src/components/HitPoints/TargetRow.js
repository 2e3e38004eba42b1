import {View} from 'react-native';
import Chip from 'common/Chip/Chip';
import ListRow from 'common/ListRow/ListRow';
import {hitsArmor} from 'rules/attackActions';
import {damaged} from 'rules/hitPoints';
import {dotted} from 'rules/wording';
import {describeHealth, describeOutcome} from './healthWording';
import QualifiedDefence from './QualifiedDefence';

const resultOf = (combatant, outcome) =>
  dotted(
    describeOutcome(outcome),
    combatant.maxHp !== null &&
      `${damaged(combatant, outcome.amount).currentHp} HP left`,
  );

const againstArmor = (attack, {ac}) =>
  attack &&
  ac !== null &&
  `${hitsArmor(attack, ac) ? 'Hits' : 'Misses'} AC ${ac}`;

/** With an `attack` that was rolled to hit, it also says whether that hits. */
const TargetRow = ({combatant, draft, attack}) => {
  const {id, displayName} = combatant;
  const target = draft.targetOf(id);
  const health =
    target && draft.hasAmount
      ? resultOf(combatant, draft.outcomeFor(target))
      : describeHealth(combatant);

  return (
    <View>
      <ListRow
        role="checkbox"
        aria-checked={Boolean(target)}
        icon={target ? 'checked' : 'unchecked'}
        tone={target ? 'accent' : 'ink'}
        title={displayName}
        caption={dotted(againstArmor(attack, combatant), health)}
        onPress={() => draft.toggleTarget(id)}
        controls={
          <Chip
            title={attack ? 'Half' : 'Saved'}
            label={`${displayName} ${attack ? 'takes half' : 'saved'}`}
            isOn={target?.saved}
            onPress={() => draft.toggleMark(id, 'saved')}
          />
        }
      />
      {target && <QualifiedDefence draft={draft} target={target} />}
    </View>
  );
};

export default TargetRow;
