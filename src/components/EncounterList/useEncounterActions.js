import {useDispatch} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import {useSheet} from 'common/Sheet/useSheet';
import {useOneShot} from 'hooks/useOneShot';
import {deleteEncounter, duplicateEncounter} from 'store/actions';

/** Duplicate and Delete, for a swiped row and for the editor's menu. */
export const useEncounterActions = ({id, name}, {onDuplicated, onDeleted}) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const once = useOneShot();

  const handleDuplicate = () =>
    once(() => dispatch(duplicateEncounter(id)).then(onDuplicated));

  const handleDelete = () =>
    sheet.open(
      <ConfirmDialog
        title={`Delete ${name}?`}
        message="Its fight, notes and treasure go with it. This can't be undone."
        choices={[
          {
            title: 'Delete encounter',
            onChoose: () => dispatch(deleteEncounter(id)).then(onDeleted),
          },
        ]}
      />,
    );

  return [
    {title: 'Duplicate', icon: 'copy', onPress: handleDuplicate},
    {title: 'Delete', icon: 'trash', tone: 'danger', onPress: handleDelete},
  ];
};
