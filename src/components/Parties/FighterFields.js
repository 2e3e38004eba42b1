import FieldRow from 'common/Field/FieldRow';
import FormInput from 'common/Form/FormInput';

/** The figures that a party member and a combatant have in common. */
const FighterFields = ({control}) => (
  <FieldRow>
    <FormInput control={control} name="maxHp" label="Max HP" kind="number" />
    <FormInput control={control} name="ac" label="AC" kind="number" />
    <FormInput
      control={control}
      name="dexMod"
      label="Dex modifier"
      kind="signed"
    />
  </FieldRow>
);

export default FighterFields;
