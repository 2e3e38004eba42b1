import Button from 'common/Button/Button';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {memberSchema} from 'formats/encounterSchemas';
import MemberFields from './MemberFields';

const EditMemberSheet = ({member, caption, onSave, onRemove}) => {
  const form = useSchemaForm(memberSchema, member);

  const renderActions = submit =>
    onRemove && (
      <Button
        title="Remove member"
        variant="danger"
        onPress={() => submit(onRemove)}
      />
    );

  return (
    <FormSheet
      title={member.name}
      caption={caption}
      form={form}
      onSave={onSave}
      renderActions={renderActions}>
      <MemberFields control={form.control} />
    </FormSheet>
  );
};

export default EditMemberSheet;
