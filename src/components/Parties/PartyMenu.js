import {useDispatch} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import MenuButton from 'common/MenuButton/MenuButton';
import {useSheet} from 'common/Sheet/useSheet';
import {deleteParty, renameParty} from 'store/actions';
import NameSheet from './NameSheet';

const PartyMenu = ({party: {id, name}, onRenamed, onDeleted}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();

  const handleRename = () =>
    sheet.open(
      <NameSheet
        title="Rename party"
        name={name}
        onSave={values => dispatch(renameParty(id, values)).then(onRenamed)}
      />,
    );

  const handleDelete = () =>
    sheet.open(
      <ConfirmDialog
        title={`Delete ${name}?`}
        message="Encounters that use this party keep their members."
        choices={[
          {
            title: 'Delete party',
            onChoose: () => dispatch(deleteParty(id)).then(onDeleted),
          },
        ]}
      />,
    );

  return (
    <MenuButton
      title={name}
      items={[
        {title: 'Rename', icon: 'edit', onPress: handleRename},
        {title: 'Delete', icon: 'trash', tone: 'danger', onPress: handleDelete},
      ]}
    />
  );
};

export default PartyMenu;
