import {useController} from 'react-hook-form';
import Choices from 'common/Choices/Choices';
import {toOptions} from 'common/Choices/toOptions';
import FormInput from 'common/Form/FormInput';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import FighterFields from 'components/Parties/FighterFields';
import {combatantForm} from 'formats/formSchemas';

const NEWCOMER = {
  kind: 'monster',
  displayName: '',
  maxHp: null,
  ac: null,
  dexMod: null,
  xp: null,
};
const SIDES = toOptions(['monster', 'player']);

/** Edits `combatant`, or without one makes a quick combatant. */
const CombatantForm = ({combatant, ...props}) => {
  const form = useSchemaForm(combatantForm, combatant ?? NEWCOMER);
  const {control} = form;
  const {field: kind} = useController({control, name: 'kind'});

  return (
    <FormSheet {...props} form={form}>
      {!combatant && (
        <Choices
          label="Side"
          options={SIDES}
          value={kind.value}
          onChange={kind.onChange}
        />
      )}
      <FormInput
        control={control}
        name="displayName"
        label="Name"
        kind="name"
        autoFocus={!combatant}
      />
      <FighterFields control={control} />
      {kind.value === 'monster' && (
        <FormInput control={control} name="xp" label="XP" kind="number" />
      )}
    </FormSheet>
  );
};

export default CombatantForm;
