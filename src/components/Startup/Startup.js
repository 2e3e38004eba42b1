import {useCallback, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';
import {useAttempt} from 'common/Attempt/useAttempt';
import FailureState from 'common/EmptyState/FailureState';
import Icon from 'common/Icon/Icon';
import {Fill} from 'common/Layout/Layout';
import {startApp} from 'store/actions';

const WOULD_NOT_OPEN =
  "Your data wouldn't open, and has been left as it is. Check that the phone has free space.";

/** Holds the app back until its database is open. */
const Startup = ({children}) => {
  const dispatch = useDispatch();
  const {attempt, error} = useAttempt();
  const [isReady, setIsReady] = useState(false);

  const start = useCallback(() => {
    attempt(() => dispatch(startApp()), WOULD_NOT_OPEN).then(setIsReady);
  }, [attempt, dispatch]);

  useEffect(start, [start]);

  if (error) {
    return (
      <FailureState
        title="Emberturn couldn't start"
        message={error}
        onRetry={start}
      />
    );
  }
  return isReady ? (
    children
  ) : (
    <Fill
      accessible
      role="progressbar"
      aria-label="Starting Emberturn"
      style={styles.splash}>
      <Icon name="mark" size={120} />
    </Fill>
  );
};

const styles = StyleSheet.create({
  splash: {alignItems: 'center', justifyContent: 'center'},
});

export default Startup;
