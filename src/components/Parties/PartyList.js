import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import EmptyState from 'common/EmptyState/EmptyState';
import FailureState from 'common/EmptyState/FailureState';
import Chevron from 'common/Icon/Chevron';
import ListRow from 'common/ListRow/ListRow';
import Dock from 'common/Screen/Dock';
import Page from 'common/Screen/Page';
import Screen from 'common/Screen/Screen';
import {useSheet} from 'common/Sheet/useSheet';
import {useQuery} from 'hooks/useQuery';
import {PARTY_EDITOR} from 'navigation/routes';
import {listOf} from 'rules/wording';
import {createParty, loadParties} from 'store/actions';
import NameSheet from './NameSheet';

const PartyList = ({navigation}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const {data: parties, status, reload} = useQuery(loadParties);

  const openParty = partyId => navigation.navigate(PARTY_EDITOR, {partyId});

  const handleNew = () =>
    sheet.open(
      <NameSheet
        title="New party"
        onSave={values => dispatch(createParty(values)).then(openParty)}
      />,
    );

  return (
    <Screen
      title="Parties"
      caption="A new encounter starts with the one last used"
      onBack={navigation.goBack}
      dock={
        <Dock>
          <Button title="New party" onPress={handleNew} />
        </Dock>
      }>
      {status === 'failed' && <FailureState onRetry={reload} />}
      {parties?.length === 0 && (
        <EmptyState
          icon="party"
          title="No saved parties yet"
          message="Type your players in once, and they come to every fight."
        />
      )}
      {parties?.length > 0 && (
        <Page>
          <Card isList>
            {parties.map(({id, name, characters}) => (
              <ListRow
                key={id}
                title={name}
                caption={
                  listOf(characters.map(character => character.name)) ||
                  'No members yet'
                }
                onPress={() => openParty(id)}>
                <Chevron />
              </ListRow>
            ))}
          </Card>
        </Page>
      )}
    </Screen>
  );
};

export default PartyList;
