import Button from 'common/Button/Button';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {useSheet} from 'common/Sheet/useSheet';
import {memberSchema} from 'formats/encounterSchemas';
import MemberFields from './MemberFields';

/** Starts from the level of the last of `members`, which most parties share. */
const AddMemberSheet = ({members, onSave}) => {
  const sheet = useSheet();
  const form = useSchemaForm(memberSchema, {
    name: `Player ${members.length + 1}`,
    level: members.at(-1)?.level ?? 1,
    maxHp: null,
    ac: null,
    dexMod: null,
  });

  const saveAndGoOn = async values => {
    await onSave(values);
    sheet.open(
      <AddMemberSheet members={[...members, values]} onSave={onSave} />,
    );
  };

  const renderActions = submit => (
    <Button
      title="Save and add another"
      variant="outline"
      onPress={form.handleSubmit(values => submit(() => saveAndGoOn(values)))}
    />
  );

  return (
    <FormSheet
      title="Add member"
      form={form}
      onSave={onSave}
      renderActions={renderActions}>
      <MemberFields control={form.control} autoFocus />
    </FormSheet>
  );
};

export default AddMemberSheet;
