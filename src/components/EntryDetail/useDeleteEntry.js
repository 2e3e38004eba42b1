import {useDispatch} from 'react-redux';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import {useSheet} from 'common/Sheet/useSheet';
import {KINDS} from 'components/Compendium/kinds';
import {useOneShot} from 'hooks/useOneShot';
import {countOf} from 'rules/wording';
import {deleteEntry, loadEncountersUsing} from 'store/actions';

const InUseDialog = ({name, encounters}) => (
  <ConfirmDialog
    title={`${name} can't be deleted`}
    message={[
      `It is used by ${countOf(encounters.length, 'encounter')}:`,
      ...encounters,
    ].join('\n• ')}
    cancelTitle="Close"
  />
);

/** Asks before deleting an entry, or says which encounters still use it. */
export const useDeleteEntry = (kind, onDeleted) => {
  const dispatch = useDispatch();
  const sheet = useSheet();
  const once = useOneShot();

  const ask = async ({id, name}) => {
    const encounters =
      kind === 'monsters' ? await dispatch(loadEncountersUsing(id)) : [];
    const handleDelete = () =>
      dispatch(deleteEntry({kind, id})).then(() => onDeleted());
    sheet.open(
      encounters.length > 0 ? (
        <InUseDialog name={name} encounters={encounters} />
      ) : (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="This can't be undone."
          choices={[
            {title: `Delete ${KINDS[kind].noun}`, onChoose: handleDelete},
          ]}
        />
      ),
    );
  };

  return entry => once(() => ask(entry));
};
