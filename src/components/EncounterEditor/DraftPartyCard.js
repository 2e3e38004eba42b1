import {memo} from 'react';
import {useDispatch} from 'react-redux';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import IconButton from 'common/IconButton/IconButton';
import ListRow from 'common/ListRow/ListRow';
import {useSheet} from 'common/Sheet/useSheet';
import AddMemberSheet from 'components/Parties/AddMemberSheet';
import EditMemberSheet from 'components/Parties/EditMemberSheet';
import MemberRow from 'components/Parties/MemberRow';
import {useSave} from 'hooks/useSave';
import {
  addMember,
  editMember,
  removeMember,
  restBeforeEncounter,
  toggleAttendance,
} from 'store/actions';
import PartyChoice from './PartyChoice';

const DraftPartyCard = ({id, party, savedParty}) => {
  const dispatch = useDispatch();
  const save = useSave();
  const sheet = useSheet();

  const handleAdd = () =>
    sheet.open(
      <AddMemberSheet
        members={party}
        onSave={values => dispatch(addMember(id, values))}
      />,
    );

  const handleEdit = member =>
    sheet.open(
      <EditMemberSheet
        member={member}
        caption={member.characterId && 'Changes are kept in the saved party'}
        onSave={values => dispatch(editMember(member, values))}
        onRemove={
          member.characterId ? undefined : () => dispatch(removeMember(member))
        }
      />,
    );

  const characterRow = character => {
    const member = party.find(({characterId}) => characterId === character.id);
    const attendance = (
      <IconButton
        role="checkbox"
        aria-checked={Boolean(member)}
        label={`${character.name} is here`}
        icon={member ? 'checked' : 'unchecked'}
        tone={member ? 'accent' : 'muted'}
        onPress={() => save(toggleAttendance(id, character))}
      />
    );
    return member ? (
      <MemberRow
        key={character.id}
        member={member}
        controls={attendance}
        onPress={() => handleEdit(member)}
      />
    ) : (
      <ListRow
        key={character.id}
        title={character.name}
        caption="Absent"
        tone="muted"
        controls={attendance}
      />
    );
  };

  return (
    <Card
      isList
      title="Party"
      action={<Button title="Add member" variant="link" onPress={handleAdd} />}>
      <PartyChoice id={id} party={party} savedParty={savedParty} />
      {savedParty?.characters.map(characterRow)}
      {party
        .filter(({characterId}) => !characterId)
        .map(member => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => handleEdit(member)}
          />
        ))}
      {party.some(({currentHp}) => currentHp !== null) && (
        <ListRow
          icon="moon"
          tone="accent"
          title="Long rest"
          caption="Wounds carry over from the last fight"
          onPress={() => save(restBeforeEncounter(id))}
        />
      )}
    </Card>
  );
};

export default memo(DraftPartyCard);
