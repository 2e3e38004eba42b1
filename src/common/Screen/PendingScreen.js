import Button from 'common/Button/Button';
import EmptyState from 'common/EmptyState/EmptyState';
import FailureState from 'common/EmptyState/FailureState';
import {capitalize} from 'rules/wording';
import Screen from './Screen';

/** Stands in for a screen whose record is loading, failed to load, or is gone. */
const PendingScreen = ({noun, query, onBack}) => (
  <Screen title={capitalize(noun)} onBack={onBack}>
    {query.status === 'failed' && <FailureState onRetry={query.reload} />}
    {query.status === 'loaded' && (
      <EmptyState
        icon="trash"
        title={`This ${noun} is gone`}
        message="It was deleted or replaced while this page was open.">
        <Button title="Go back" onPress={onBack} />
      </EmptyState>
    )}
  </Screen>
);

export default PendingScreen;
