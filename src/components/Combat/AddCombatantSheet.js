import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import Sheet from 'common/Sheet/Sheet';
import {useSheet} from 'common/Sheet/useSheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import EntryList from 'components/Compendium/EntryList';
import EntryRow from 'components/Compendium/EntryRow';
import {useEntrySearch} from 'components/Compendium/useEntrySearch';
import {addCombatant, addMonsters} from 'rules/roster';
import {loadEntry} from 'store/actions';
import {selectSettings} from 'store/selectors';
import CombatantForm from './CombatantForm';

const AddCombatantSheet = ({play}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {submit, error} = useSheetSubmit();
  const {rollHitPoints} = useSelector(selectSettings);
  const search = useEntrySearch('monsters', {readsCount: true});

  const handleAdd = useCallback(
    id =>
      submit(async () => {
        const monster = await dispatch(loadEntry({kind: 'monsters', id}));
        await play(addMonsters, {monster, count: search.count, rollHitPoints});
      }),
    [dispatch, play, rollHitPoints, search.count, submit],
  );

  const handleQuick = () =>
    sheet.push(
      <CombatantForm
        title="Quick combatant"
        caption="A name and HP are enough"
        saveTitle="Add"
        onSave={values => play(addCombatant, values)}
      />,
    );

  const renderItem = useCallback(
    ({item}) => (
      <EntryRow
        kind="monsters"
        entry={item}
        label={`Add ${item.name}`}
        onPress={handleAdd}
      />
    ),
    [handleAdd],
  );

  return (
    <Sheet
      listLength={Infinity}
      holdsCards
      title="Add combatant"
      error={error}
      footer={
        <Button
          grow
          title="Quick combatant or player"
          variant="outline"
          onPress={handleQuick}
        />
      }>
      <EntryList search={search} renderItem={renderItem} />
    </Sheet>
  );
};

export default AddCombatantSheet;
