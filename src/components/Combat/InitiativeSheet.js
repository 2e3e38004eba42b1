import Button from 'common/Button/Button';
import NumberPad from 'common/NumberPad/NumberPad';
import Readout from 'common/NumberPad/Readout';
import {useNumberEntry} from 'common/NumberPad/useNumberEntry';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {findCombatant, nameOf} from 'rules/fight';
import {setInitiative} from 'rules/initiative';
import {MAX_INITIATIVE} from 'rules/limits';
import {dotted} from 'rules/wording';

/** Takes the initiative of each of `ids` in turn. */
const InitiativeSheet = ({fight, play, ids: [id, ...rest]}) => {
  const combatant = findCombatant(fight, id);
  const sheet = useSheet();
  const {submit, error} = useSheetSubmit();
  const entry = useNumberEntry(MAX_INITIATIVE);

  const save = async () => {
    await play(setInitiative, {id, initiative: entry.value});
    if (rest.length > 0) {
      sheet.open(<InitiativeSheet fight={fight} play={play} ids={rest} />);
    }
  };

  return (
    <Sheet
      title={combatant.displayName}
      caption={dotted(
        'Initiative',
        combatant.initiative !== null && `now ${combatant.initiative}`,
        rest.length > 0 && `${nameOf(fight, rest[0])} is next`,
      )}
      error={error ?? entry.refusal}
      footer={
        <Button
          grow
          title={rest.length > 0 ? 'Next' : 'Done'}
          disabled={entry.value === null}
          onPress={() => submit(save)}
        />
      }>
      <Readout text={entry.text} />
      <NumberPad isSigned onKey={entry.onKey} />
    </Sheet>
  );
};

export default InitiativeSheet;
