import {useCallback, useState} from 'react';
import {toOptions} from 'common/Choices/toOptions';
import IconButton from 'common/IconButton/IconButton';
import Screen from 'common/Screen/Screen';
import Segments from 'common/Screen/Segments';
import {ENTRY_DETAIL, ENTRY_FORM} from 'navigation/routes';
import {ENTRY_KINDS} from 'rules/entries';
import {countOf} from 'rules/wording';
import EntryList from './EntryList';
import EntryRow from './EntryRow';
import {KINDS} from './kinds';
import {useEntrySearch} from './useEntrySearch';

const SEGMENTS = toOptions(ENTRY_KINDS);

const Compendium = ({navigation}) => {
  const [kind, setKind] = useState('monsters');
  // Each segment keeps its own search, to come back to.
  const searches = {
    monsters: useEntrySearch('monsters'),
    spells: useEntrySearch('spells'),
    items: useEntrySearch('items'),
  };
  const search = searches[kind];
  const {noun} = KINDS[kind];

  const handleOpen = useCallback(
    ({id}) => navigation.navigate(ENTRY_DETAIL, {kind, id}),
    [kind, navigation],
  );
  const renderItem = useCallback(
    ({item}) => <EntryRow kind={kind} entry={item} onPress={handleOpen} />,
    [handleOpen, kind],
  );

  return (
    <Screen
      title="Compendium"
      caption={search.query.data ? countOf(search.query.data.count, noun) : ' '}
      actions={
        <IconButton
          icon="add"
          variant="primary"
          label={`New ${noun}`}
          onPress={() => navigation.navigate(ENTRY_FORM, {kind})}
        />
      }>
      <Segments
        label="Kind of entry"
        options={SEGMENTS}
        value={kind}
        onChange={setKind}
      />
      <EntryList key={kind} search={search} renderItem={renderItem} />
    </Screen>
  );
};

export default Compendium;
