import Select from 'common/Select/Select';
import {useFormField} from './useFormField';

const FormSelect = ({control, name, label, ...props}) => {
  const {field, error} = useFormField({control, name, label});
  return (
    <Select
      {...props}
      label={label}
      value={field.value}
      error={error}
      onChange={field.onChange}
    />
  );
};

export default FormSelect;
