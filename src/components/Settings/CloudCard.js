import {useSelector} from 'react-redux';
import Badge from 'common/Badge/Badge';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import ErrorText from 'common/ErrorText/ErrorText';
import {Inline} from 'common/Layout/Layout';
import Notice from 'common/Notice/Notice';
import Working from 'common/Working/Working';
import {selectIsCloudConnected, selectIsOnline} from 'store/selectors';
import {useCloud} from './useCloud';

const CloudCard = () => {
  const isOnline = useSelector(selectIsOnline);
  const isConnected = useSelector(selectIsCloudConnected);
  const {
    doing,
    error,
    handleConnect,
    handleDisconnect,
    handleExport,
    handleImport,
  } = useCloud();
  const isFree = isOnline && !doing;

  return (
    <Card
      title="Cloud"
      action={
        isConnected ? (
          <Badge title="Connected" hue="green" />
        ) : (
          <Badge title="Not connected" />
        )
      }>
      {!isOnline && <Notice icon="offline" title="You're offline" />}
      <Inline wrap>
        <Button
          grow
          title="Export to cloud"
          variant="outline"
          disabled={!isFree || !isConnected}
          onPress={handleExport}
        />
        <Button
          grow
          title="Import from cloud"
          variant="outline"
          disabled={!isFree || !isConnected}
          onPress={handleImport}
        />
      </Inline>
      {isConnected ? (
        <Button
          title="Disconnect"
          variant="danger"
          disabled={Boolean(doing)}
          onPress={handleDisconnect}
        />
      ) : (
        <Button
          title="Connect cloud storage"
          icon="cloud"
          variant="outline"
          disabled={!isFree}
          onPress={handleConnect}
        />
      )}
      {doing && <Working title={doing} />}
      <ErrorText message={error} />
    </Card>
  );
};

export default CloudCard;
