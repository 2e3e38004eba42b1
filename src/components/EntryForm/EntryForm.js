import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAttempt} from 'common/Attempt/useAttempt';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import DiscardDialog from 'common/ConfirmDialog/DiscardDialog';
import ErrorText from 'common/ErrorText/ErrorText';
import FieldRow from 'common/Field/FieldRow';
import {useSchemaForm} from 'common/Form/useSchemaForm';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import Screen from 'common/Screen/Screen';
import {useSheet} from 'common/Sheet/useSheet';
import {KINDS} from 'components/Compendium/kinds';
import {ENTRY_SCHEMAS} from 'formats/entrySchemas';
import {ENTRY_DETAIL} from 'navigation/routes';
import {saveEntry} from 'store/actions';
import FeatureFields from './FeatureFields';
import {LAYOUTS} from './layouts';
import {startingValues} from './startingValues';

/** Edits `entry` if it has an id. Otherwise it makes a new one, starting from it. */
const EntryForm = ({navigation, route}) => {
  const {kind, entry} = route.params;
  const {cards, featureLists} = LAYOUTS[kind];
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {attempt, error} = useAttempt();
  const {control, formState, handleSubmit} = useSchemaForm(
    ENTRY_SCHEMAS[kind],
    startingValues(kind, entry),
  );
  const [savedId, setSavedId] = useState(null);

  usePreventRemove(formState.isDirty && !savedId, ({data}) =>
    sheet.open(
      <DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />,
    ),
  );

  // Leaving waits for the render that lifts the guard above.
  useEffect(() => {
    if (savedId) {
      navigation.popTo(ENTRY_DETAIL, {kind, id: savedId});
    }
  }, [kind, navigation, savedId]);

  const handleSave = handleSubmit(values =>
    attempt(() => dispatch(saveEntry(kind, values)).then(setSavedId)),
  );

  const hasErrors = Object.keys(formState.errors).length > 0;
  const dock = (
    <Dock>
      <ErrorText message={hasErrors ? 'Check the marked fields' : error} />
      <Button title="Save" disabled={savedId !== null} onPress={handleSave} />
    </Dock>
  );

  return (
    <Screen
      title={`${entry?.id ? 'Edit' : 'New'} ${KINDS[kind].noun}`}
      onBack={navigation.goBack}
      dock={dock}>
      <Page>
        {Object.entries(cards).map(([title, rows]) => (
          <Card key={title} title={title}>
            {rows.map(fields => (
              <FieldRow key={fields[0].name}>
                {fields.map(({Control, blank, ...field}) => (
                  <Control key={field.name} {...field} control={control} />
                ))}
              </FieldRow>
            ))}
          </Card>
        ))}
        {featureLists.map(list => (
          <FeatureFields key={list} control={control} list={list} />
        ))}
      </Page>
    </Screen>
  );
};

export default EntryForm;
