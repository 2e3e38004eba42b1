import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import {Inline} from 'common/Layout/Layout';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import PendingScreen from 'common/Screen/PendingScreen';
import Screen from 'common/Screen/Screen';
import {useSheet} from 'common/Sheet/useSheet';
import {useOneShot} from 'hooks/useOneShot';
import {useQuery} from 'hooks/useQuery';
import {MAX_LEVEL} from 'rules/limits';
import {countOf} from 'rules/wording';
import {
  addCharacter,
  editCharacter,
  levelUpParty,
  loadParty,
  removeCharacter,
  restParty,
} from 'store/actions';
import AddMemberSheet from './AddMemberSheet';
import EditMemberSheet from './EditMemberSheet';
import MemberRow from './MemberRow';
import PartyMenu from './PartyMenu';

const PartyEditor = ({navigation, route}) => {
  const {partyId} = route.params;
  const dispatch = useDispatch();
  const sheet = useSheet();
  const once = useOneShot();
  const query = useQuery(loadParty, partyId);

  if (!query.data) {
    return (
      <PendingScreen noun="party" query={query} onBack={navigation.goBack} />
    );
  }
  const {name, characters} = query.data;

  const save = thunk => dispatch(thunk).then(query.reload);

  const handleAdd = () =>
    sheet.open(
      <AddMemberSheet
        members={characters}
        onSave={values => save(addCharacter(partyId, values))}
      />,
    );

  const handleEdit = character =>
    sheet.open(
      <EditMemberSheet
        member={character}
        onSave={values => save(editCharacter(character, values))}
        onRemove={() => save(removeCharacter(character))}
      />,
    );

  const dock = (
    <Dock>
      <Inline wrap>
        <Button
          grow
          title="Long rest"
          icon="moon"
          variant="outline"
          disabled={characters.every(({currentHp}) => currentHp === null)}
          onPress={() => once(() => save(restParty(partyId)))}
        />
        <Button
          grow
          title="Level up"
          icon="levelUp"
          variant="outline"
          disabled={characters.every(({level}) => level === MAX_LEVEL)}
          onPress={() => once(() => save(levelUpParty(partyId)))}
        />
      </Inline>
      <Button title="Add member" onPress={handleAdd} />
    </Dock>
  );

  return (
    <Screen
      title={name}
      caption={countOf(characters.length, 'member')}
      onBack={navigation.goBack}
      actions={
        <PartyMenu
          party={query.data}
          onRenamed={query.reload}
          onDeleted={() => navigation.goBack()}
        />
      }
      dock={dock}>
      <Page>
        <Card isList>
          {characters.map(character => (
            <MemberRow
              key={character.id}
              member={character}
              onPress={() => handleEdit(character)}
            />
          ))}
          {characters.length === 0 && (
            <Hint>
              Add each player's character. A name and a level are enough.
            </Hint>
          )}
        </Card>
      </Page>
    </Screen>
  );
};

export default PartyEditor;
