import {useRef} from 'react';
import IconButton from 'common/IconButton/IconButton';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import Stepper from 'common/Stepper/Stepper';
import EntryList from 'components/Compendium/EntryList';
import EntryRow from 'components/Compendium/EntryRow';
import {useEntrySearch} from 'components/Compendium/useEntrySearch';
import {groupTitle} from 'components/EncounterList/encounterWording';
import {useEncounter} from 'hooks/useEncounter';
import {useSave} from 'hooks/useSave';
import {ENTRY_DETAIL} from 'navigation/routes';
import {MAX_MONSTER_COUNT} from 'rules/limits';
import {stepMonsterCount} from 'store/actions';
import PickerDock from './PickerDock';

const MonsterPicker = ({navigation, route}) => {
  const {encounterId} = route.params;
  const save = useSave();
  const field = useRef(null);
  const search = useEntrySearch('monsters', {readsCount: true});
  const query = useEncounter(encounterId);
  const encounter = query.data;

  if (!encounter) {
    return (
      <PendingScreen
        noun="encounter"
        query={query}
        onBack={navigation.goBack}
      />
    );
  }

  const step = (monster, by) =>
    save(stepMonsterCount(encounterId, monster.id, by));

  const handleAdd = async monster => {
    const isSaved = await step(monster, search.count);
    // A typed count is for one tap. Without one, each tap adds another.
    if (isSaved && search.count > 1) {
      search.setTyped('');
      field.current?.focus();
    }
  };

  const controlsFor = monster => {
    const entry = encounter.monsters.find(
      ({monsterId}) => monsterId === monster.id,
    );
    return entry ? (
      <Stepper
        name={monster.name}
        value={entry.count}
        max={MAX_MONSTER_COUNT}
        onStep={by => step(monster, by)}
      />
    ) : (
      <IconButton
        icon="book"
        tone="muted"
        label={`About ${monster.name}`}
        onPress={() =>
          navigation.navigate(ENTRY_DETAIL, {kind: 'monsters', id: monster.id})
        }
      />
    );
  };

  const renderItem = ({item}) => (
    <EntryRow
      kind="monsters"
      entry={item}
      label={`Add ${item.name}`}
      controls={controlsFor(item)}
      onPress={handleAdd}
    />
  );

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
