import {useCallback, useMemo, useState} from 'react';
import {toOptions} from 'common/Choices/toOptions';
import IconButton from 'common/IconButton/IconButton';
import Screen from 'common/Screen/Screen';
import Segments from 'common/Screen/Segments';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {ENTRY_FORM} from 'navigation/routes';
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

  const openEntry = useOpenEntry(kind);
  const renderItem = useCallback(
    ({item}) => <EntryRow kind={kind} entry={item} onPress={openEntry} />,
    [kind, openEntry],
  );
  // Kept between keystrokes, so that the header redraws only with the count.
  const newButton = useMemo(
    () => (
      <IconButton
        icon="add"
        variant="primary"
        label={`New ${noun}`}
        onPress={() => navigation.navigate(ENTRY_FORM, {kind})}
      />
    ),
    [kind, navigation, noun],
  );

  return (
    <Screen
      title="Compendium"
      caption={search.query.data ? countOf(search.query.data.count, noun) : ' '}
      actions={newButton}>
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
