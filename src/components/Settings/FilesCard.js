import {useDispatch, useSelector} from 'react-redux';
import {useAttempt} from 'common/Attempt/useAttempt';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import ErrorText from 'common/ErrorText/ErrorText';
import {Inline} from 'common/Layout/Layout';
import {Body, Caption} from 'common/Text/Text';
import {useImport} from 'components/Import/useImport';
import {exportToFile, pickImportFile} from 'store/actions';
import {selectSettings} from 'store/selectors';

const MOMENT = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
};

const FilesCard = () => {
  const dispatch = useDispatch();
  const importFile = useImport();
  const {attempt, error} = useAttempt();
  const {lastExportAt} = useSelector(selectSettings);

  const pickAndImport = async () => {
    const file = await dispatch(pickImportFile());
    if (file) {
      await importFile(file);
    }
  };

  return (
    <Card title="Files">
      <Body tone="muted">
        {lastExportAt
          ? `Last export: ${new Date(lastExportAt).toLocaleString(
              undefined,
              MOMENT,
            )}`
          : 'Nothing exported yet'}
      </Body>
      <Inline wrap>
        <Button
          grow
          title="Export to file"
          variant="outline"
          onPress={() => attempt(() => dispatch(exportToFile()))}
        />
        <Button
          grow
          title="Import from file"
          variant="outline"
          onPress={() => attempt(pickAndImport, "Couldn't read this file")}
        />
      </Inline>
      <ErrorText message={error} />
      <Caption>
        Import also reads Open5e, Fight Club 5 and Improved Initiative files.
      </Caption>
    </Card>
  );
};

export default FilesCard;
