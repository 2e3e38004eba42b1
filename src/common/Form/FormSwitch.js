import SwitchRow from 'common/SwitchRow/SwitchRow';
import {useFormField} from './useFormField';

const FormSwitch = ({control, name, label}) => {
  const {field} = useFormField({control, name, label});
  return (
    <SwitchRow title={label} isOn={field.value} onChange={field.onChange} />
  );
};

export default FormSwitch;
