import {useEffect, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useAttempt} from 'common/Attempt/useAttempt';
import ConfirmDialog from 'common/ConfirmDialog/ConfirmDialog';
import {notify} from 'common/Notice/notify';
import {useSheet} from 'common/Sheet/useSheet';
import {useImport} from 'components/Import/useImport';
import {useQuery} from 'hooks/useQuery';
import {useSave} from 'hooks/useSave';
import {
  buildBackup,
  checkCloudConnection,
  connectCloud,
  disconnectCloud,
  downloadBackup,
  markBackupSeen,
  needsCloudServer,
  uploadBackup,
  watchNetwork,
} from 'store/actions';
import CloudServerSheet from './CloudServerSheet';

/** The cloud card's actions, one at a time. `doing` words the one under way. */
export const useCloud = () => {
  const dispatch = useDispatch();
  const save = useSave();
  const sheet = useSheet();
  const {attempt, error} = useAttempt();
  const [doing, setDoing] = useState(null);

  useEffect(() => dispatch(watchNetwork()), [dispatch]);
  useQuery(checkCloudConnection);

  // Gives nothing back, so a sheet that starts it closes and the card shows progress.
  const start = (title, work) => {
    attempt(() => {
      setDoing(title);
      return work().finally(() => setDoing(null));
    });
  };

  const connect = server =>
    start('Waiting for sign-in…', async () => {
      const isConnected = await dispatch(connectCloud(server));
      if (!isConnected) {
        notify({icon: 'alert', title: 'Access was not allowed'});
      }
    });

  const upload = overwrite =>
    start('Exporting…', async () => {
      const text = await dispatch(buildBackup());
      if ((await dispatch(uploadBackup(text, {overwrite}))) === 'uploaded') {
        notify({icon: 'cloud', title: 'Exported to cloud'});
        return;
      }
      sheet.push(
        <ConfirmDialog
          title="The cloud file has changed"
          message="It is not the file that this phone last read or wrote. To keep what it holds, cancel and import it first."
          choices={[
            {title: 'Overwrite cloud file', onChoose: () => upload(true)},
          ]}
        />,
      );
    });

  // Skipped records exist only in the cloud, so an export must still ask first.
  const importFile = useImport(
    (file, {skipped}) =>
      skipped.length === 0 && save(markBackupSeen(file.text)),
  );
  const download = () => dispatch(downloadBackup()).then(importFile);

  return {
    doing,
    error,
    handleConnect: () =>
      dispatch(needsCloudServer())
        ? sheet.open(<CloudServerSheet onConnect={connect} />)
        : connect(),
    handleDisconnect: () =>
      start('Disconnecting…', () => dispatch(disconnectCloud())),
    handleExport: () => upload(false),
    handleImport: () => start('Downloading…', download),
  };
};
