import {useController} from 'react-hook-form';

/** A schema's message is a predicate ("is required"), which the label completes. */
export const useFormField = ({control, name, label}) => {
  const {field, fieldState} = useController({control, name});
  return {
    field,
    error: fieldState.error && `${label} ${fieldState.error.message}`,
  };
};
