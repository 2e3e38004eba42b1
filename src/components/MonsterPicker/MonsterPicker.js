import {useCallback, useRef} from 'react';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import EntryList from 'components/Compendium/EntryList';
import {useEntrySearch} from 'components/Compendium/useEntrySearch';
import {groupTitle} from 'components/EncounterList/encounterWording';
import {useEncounter} from 'hooks/useEncounter';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {useSave} from 'hooks/useSave';
import {stepMonsterCount} from 'store/actions';
import PickerDock from './PickerDock';
import PickerRow from './PickerRow';

const MonsterPicker = ({navigation, route}) => {
  const {encounterId} = route.params;
  const save = useSave();
  const field = useRef(null);
  const search = useEntrySearch('monsters', {readsCount: true});
  const query = useEncounter(encounterId);
  const openMonster = useOpenEntry('monsters');
  const encounter = query.data;
  const {count, setTyped} = search;

  const step = useCallback(
    (id, by) => save(stepMonsterCount(encounterId, id, by)),
    [encounterId, save],
  );

  const handleAdd = useCallback(
    async id => {
      const isSaved = await step(id, count);
      // A typed count is for one tap. Without one, each tap adds another.
      if (isSaved && count > 1) {
        setTyped('');
        field.current?.focus();
      }
    },
    [count, setTyped, step],
  );

  const renderItem = useCallback(
    ({item}) => (
      <PickerRow
        monster={item}
        count={
          encounter.monsters.find(({monsterId}) => monsterId === item.id)?.count
        }
        onAdd={handleAdd}
        onStep={step}
        onOpen={openMonster}
      />
    ),
    [encounter, handleAdd, openMonster, step],
  );

  if (!encounter) {
    return (
      <PendingScreen
        noun="encounter"
        query={query}
        onBack={navigation.goBack}
      />
    );
  }

  return (
    <Screen
      title="Add monsters"
      caption={
        encounter.monsters.map(groupTitle).join(', ') ||
        'Tap a monster to add it'
      }
      onBack={navigation.goBack}
      dock={<PickerDock encounter={encounter} onDone={navigation.goBack} />}>
      <EntryList search={search} renderItem={renderItem} fieldRef={field} />
    </Screen>
  );
};

export default MonsterPicker;
