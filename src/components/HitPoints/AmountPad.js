import Chip from 'common/Chip/Chip';
import NumberPad from 'common/NumberPad/NumberPad';
import Readout from 'common/NumberPad/Readout';
import {countOf} from 'rules/wording';
import DamageChips from './DamageChips';
import {describeOutcome} from './healthWording';
import QualifiedDefence from './QualifiedDefence';

/** `onChooseTargets` is left out where there is nobody else to hit. */
const AmountPad = ({draft, onChooseTargets}) => {
  const {entry, amount, hasAmount, targets} = draft;
  const only = targets.length === 1 ? targets[0] : null;
  const outcomes = targets.map(draft.outcomeFor);
  const isChanged = outcomes.some(outcome => outcome.amount !== amount);
  const preview = only
    ? describeOutcome(outcomes[0])
    : `They take ${outcomes.map(outcome => outcome.amount).join(', ')}`;
  const half = only && (
    <Chip
      title="Half"
      isOn={only.saved}
      onPress={() => draft.toggleMark(only.id, 'saved')}
    />
  );

  return (
    <>
      <Readout
        text={hasAmount ? String(amount) : ''}
        caption={isChanged && preview}
      />
      {onChooseTargets ? (
        <DamageChips draft={draft}>
          <Chip
            role="button"
            icon="add"
            title={only ? 'More targets' : countOf(targets.length, 'target')}
            onPress={onChooseTargets}
          />
          {half}
        </DamageChips>
      ) : (
        half
      )}
      {only && <QualifiedDefence draft={draft} target={only} />}
      <NumberPad onKey={entry.onKey} />
    </>
  );
};

export default AmountPad;
