import {memo} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import FormInput from 'common/Form/FormInput';
import FormSheet from 'common/Form/FormSheet';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import {useSheet} from 'common/Sheet/useSheet';
import {Prose} from 'common/Text/Text';
import {notesForm} from 'formats/formSchemas';
import {saveEncounterText} from 'store/actions';

const NotesSheet = ({id, notes}) => {
  const dispatch = useDispatch();
  const form = useSchemaForm(notesForm, {notes});
  return (
    <FormSheet
      title="Encounter notes"
      form={form}
      onSave={values => dispatch(saveEncounterText(id, values))}>
      <FormInput
        control={form.control}
        name="notes"
        label="Notes"
        kind="prose"
        autoFocus
      />
    </FormSheet>
  );
};

const NotesCard = ({id, notes}) => {
  const sheet = useSheet();
  return (
    <Card
      title="Notes"
      action={
        <Button
          title={notes ? 'Edit notes' : 'Add notes'}
          variant="link"
          onPress={() => sheet.open(<NotesSheet id={id} notes={notes} />)}
        />
      }>
      {notes !== '' && <Prose>{notes}</Prose>}
    </Card>
  );
};

export default memo(NotesCard);
