import FormInput from 'common/Form/FormInput';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {trackerForm} from 'formats/formSchemas';
import {editCombatant} from 'rules/roster';

const CharacterSheet = ({fight, play}) => {
  const [player] = fight.combatants;
  const form = useSchemaForm(trackerForm, player);
  return (
    <FormSheet
      title="Edit character"
      form={form}
      onSave={values => play(editCombatant, {...values, id: player.id})}>
      <FormInput
        control={form.control}
        name="displayName"
        label="Name"
        kind="name"
        autoFocus
        selectTextOnFocus
      />
      <FormInput
        control={form.control}
        name="maxHp"
        label="Max HP"
        kind="number"
      />
    </FormSheet>
  );
};

export default CharacterSheet;
