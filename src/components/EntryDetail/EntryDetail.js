import Button from 'common/Button/Button';
import {Inline} from 'common/Layout/Layout';
import MenuButton from 'common/MenuButton/MenuButton';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import {useSheet} from 'common/Sheet/useSheet';
import {KINDS} from 'components/Compendium/kinds';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {useQuery} from 'hooks/useQuery';
import {useShareItem} from 'hooks/useShareItem';
import {ENTRY_FORM} from 'navigation/routes';
import {copyTitle} from 'rules/copyTitle';
import {DEFAULT_SOURCE} from 'rules/entries';
import {loadEntry} from 'store/actions';
import AddToEncounterSheet from './AddToEncounterSheet';
import EntryBody from './EntryBody';
import {useDeleteEntry} from './useDeleteEntry';

const copyOf = ({id, ...entry}) => ({
  ...entry,
  name: copyTitle(entry.name),
  source: DEFAULT_SOURCE,
});

const EntryDetail = ({navigation, route}) => {
  const {kind, id} = route.params;
  const {noun, headline} = KINDS[kind];
  const sheet = useSheet();
  const query = useQuery(loadEntry, {kind, id}, route.params.entry);
  const openSpell = useOpenEntry('spells');
  const shareItem = useShareItem(kind, id);
  const askToDelete = useDeleteEntry(kind, navigation.goBack);
  const entry = query.data;

  if (!entry) {
    return (
      <PendingScreen noun={noun} query={query} onBack={navigation.goBack} />
    );
  }

  const handleEdit = () => navigation.navigate(ENTRY_FORM, {kind, entry});
  const handleDuplicate = () =>
    navigation.navigate(ENTRY_FORM, {kind, entry: copyOf(entry)});

  const menu = [
    {title: 'Duplicate to edit', icon: 'copy', onPress: handleDuplicate},
    shareItem,
  ];

  const dock = (
    <Dock>
      <Inline wrap>
        {entry.isCustom ? (
          <>
            <Button
              title="Delete"
              variant="danger"
              onPress={() => askToDelete(entry)}
            />
            <Button grow title="Edit" variant="outline" onPress={handleEdit} />
          </>
        ) : (
          <Button
            grow
            title="Duplicate to edit"
            variant="outline"
            onPress={handleDuplicate}
          />
        )}
        {kind === 'monsters' && (
          <Button
            grow
            title="Add to encounter"
            onPress={() => sheet.open(<AddToEncounterSheet monster={entry} />)}
          />
        )}
      </Inline>
    </Dock>
  );

  return (
    <Screen
      title={entry.name}
      caption={headline(entry)}
      onBack={navigation.goBack}
      actions={<MenuButton title={entry.name} items={menu} />}
      dock={dock}>
      <Page>
        <EntryBody kind={kind} entry={entry} onOpenSpell={openSpell} />
      </Page>
    </Screen>
  );
};

export default EntryDetail;
