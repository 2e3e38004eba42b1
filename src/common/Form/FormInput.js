import Field from 'common/Field/Field';
import Input from 'common/Input/Input';
import {useFormField} from './useFormField';

const FormInput = ({control, name, label, ...props}) => {
  const {field, error} = useFormField({control, name, label});
  return (
    <Field label={label} error={error}>
      <Input
        {...props}
        ref={field.ref}
        label={label}
        value={field.value}
        isInvalid={Boolean(error)}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
};

export default FormInput;
