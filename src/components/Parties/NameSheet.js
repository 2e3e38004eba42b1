import FormInput from 'common/Form/FormInput';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {nameForm} from 'formats/formSchemas';

/** Asks for the name of a party or an encounter. */
const NameSheet = ({name = '', ...props}) => {
  const form = useSchemaForm(nameForm, {name});
  return (
    <FormSheet {...props} form={form}>
      <FormInput
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
};

export default NameSheet;
