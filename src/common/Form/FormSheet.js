import Button from 'common/Button/Button';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';

/** A short form in a sheet. `renderActions(submit)` adds buttons before Save. */
const FormSheet = ({
  form,
  saveTitle = 'Save',
  onSave,
  renderActions,
  ...props
}) => {
  const {submit, error} = useSheetSubmit();
  const handleSave = form.handleSubmit(values => submit(() => onSave(values)));
  return (
    <Sheet
      {...props}
      isDirty={form.formState.isDirty}
      error={error}
      footer={
        <>
          {renderActions?.(submit)}
          <Button grow title={saveTitle} onPress={handleSave} />
        </>
      }
    />
  );
};

export default FormSheet;
