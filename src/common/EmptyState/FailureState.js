import {LOAD_FAILED} from 'common/Attempt/failureMessage';
import Button from 'common/Button/Button';
import EmptyState from './EmptyState';

const FailureState = ({
  title = LOAD_FAILED,
  message = 'Nothing was changed.',
  onRetry,
}) => (
  <EmptyState icon="alert" title={title} message={message}>
    <Button title="Retry" onPress={onRetry} />
  </EmptyState>
);

export default FailureState;
