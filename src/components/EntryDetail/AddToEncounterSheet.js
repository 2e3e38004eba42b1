import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import {notify} from 'common/Notice/notify';
import EncounterChoiceSheet from 'components/EncounterList/EncounterChoiceSheet';
import {createEncounter, stepMonsterCount} from 'store/actions';

const AddToEncounterSheet = ({monster}) => {
  const dispatch = useDispatch();

  const add = async (thunk, where) => {
    await dispatch(thunk);
    notify({title: `${monster.name} added to ${where}`});
  };

  const handleNew = () =>
    add(createEncounter({monsterId: monster.id}), 'a new encounter');

  return (
    <EncounterChoiceSheet
      title="Add to encounter"
      onlyDrafts
      onChoose={({id, name}) => add(stepMonsterCount(id, monster.id, 1), name)}
      renderActions={submit => (
        <Button grow title="New encounter" onPress={() => submit(handleNew)} />
      )}
    />
  );
};

export default AddToEncounterSheet;
