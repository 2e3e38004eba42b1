import {useNavigation} from '@react-navigation/native';
import {useDispatch} from 'react-redux';
import Icon from 'common/Icon/Icon';
import ListRow from 'common/ListRow/ListRow';
import MenuSheet from 'common/MenuButton/MenuSheet';
import {useSheet} from 'common/Sheet/useSheet';
import NameSheet from 'components/Parties/NameSheet';
import {useOneShot} from 'hooks/useOneShot';
import {PARTY_LIST} from 'navigation/routes';
import {chooseParty, loadParties, saveAsParty} from 'store/actions';

/** The row that says whose party this is, and swaps it for another. */
const PartyChoice = ({id, party, savedParty}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const sheet = useSheet();
  const once = useOneShot();

  const choose = partyId => dispatch(chooseParty(id, partyId));

  const handleSave = () =>
    sheet.open(
      <NameSheet
        title="Save as a party"
        onSave={values => dispatch(saveAsParty(id, values))}
      />,
    );

  const openMenu = async () => {
    const parties = await dispatch(loadParties());
    const items = [
      ...parties
        .filter(other => other.id !== savedParty?.id)
        .map(other => ({
          title: `Use ${other.name}`,
          icon: 'party',
          onPress: () => choose(other.id),
        })),
      savedParty && {
        title: 'Use a one-off party',
        icon: 'person',
        onPress: () => choose(null),
      },
      !savedParty &&
        party.length > 0 && {
          title: 'Save as a party',
          icon: 'star',
          onPress: handleSave,
        },
      {
        title: 'Manage parties',
        icon: 'settings',
        onPress: () => navigation.navigate(PARTY_LIST),
      },
    ];
    sheet.open(<MenuSheet title="Party" items={items} />);
  };

  const title = savedParty?.name ?? 'One-off party';
  return (
    <ListRow
      icon="party"
      tone="muted"
      title={title}
      label={`Change party: ${title}`}
      onPress={() => once(openMenu)}>
      <Icon name="expand" size={18} tone="muted" />
    </ListRow>
  );
};

export default PartyChoice;
