import {useDispatch, useSelector} from 'react-redux';
import Card from 'common/Card/Card';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import Chevron from 'common/Icon/Chevron';
import ListRow from 'common/ListRow/ListRow';
import {notify} from 'common/Notice/notify';
import {useSheet} from 'common/Sheet/useSheet';
import SwitchRow from 'common/SwitchRow/SwitchRow';
import {useSave} from 'hooks/useSave';
import {deleteUserData, savePreferences} from 'store/actions';
import {selectPreferences} from 'store/selectors';
import SourcesSheet from './SourcesSheet';

const DataCard = () => {
  const dispatch = useDispatch();
  const save = useSave();
  const sheet = useSheet();
  const {crashReportsOptIn} = useSelector(selectPreferences);

  const deleteAll = async () => {
    await dispatch(deleteUserData());
    notify({title: 'All user data deleted'});
  };

  const handleDelete = () =>
    sheet.open(
      <ConfirmDialog
        title="Delete all user data?"
        message="This removes your encounters, parties, own and imported entries, tracker, rolls, names, settings and cloud sign-in from this phone. It can't be undone. A backup in the cloud stays there."
        choices={[{title: 'Delete everything', onChoose: deleteAll}]}
      />,
    );

  return (
    <Card isList title="Your data">
      <ListRow
        title="Your sources"
        caption="Remove an imported book"
        onPress={() => sheet.open(<SourcesSheet />)}>
        <Chevron />
      </ListRow>
      <SwitchRow
        title="Crash reports"
        caption="This version has no reporting service, so nothing leaves your phone even when this is on."
        isOn={crashReportsOptIn}
        onChange={isOn => save(savePreferences({crashReportsOptIn: isOn}))}
      />
      <ListRow
        icon="trash"
        tone="danger"
        title="Delete all user data"
        onPress={handleDelete}
      />
    </Card>
  );
};

export default DataCard;
