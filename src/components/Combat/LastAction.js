import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import {Fill, Inline} from 'common/Layout/Layout';
import {announce} from 'common/Notice/announce';
import {clearNotice, notifyFailure} from 'common/Notice/notify';
import {Body} from 'common/Text/Text';
import {undoLastAction} from 'store/actions';
import {selectLastAction} from 'store/selectors';
import {TOUCH_SIZE, space} from 'theme/metrics';

const handleUndone = label => {
  clearNotice();
  announce(`Undone: ${label}`);
};

const UndoButton = memo(({encounterId}) => {
  const dispatch = useDispatch();
  const handleUndo = () =>
    dispatch(undoLastAction(encounterId)).then(handleUndone, notifyFailure);
  return (
    <Button title="Undo" icon="undo" variant="link" onPress={handleUndo} />
  );
});

/** What just happened, and the way to take it back. */
const LastAction = ({encounterId}) => {
  const lastAction = useSelector(selectLastAction);
  return (
    lastAction && (
      <Inline style={styles.line}>
        <Fill>
          <Body tone="muted" numberOfLines={2}>
            {lastAction.label}
          </Body>
        </Fill>
        {lastAction.canUndo && <UndoButton encounterId={encounterId} />}
      </Inline>
    )
  );
};

const styles = StyleSheet.create({
  line: {minHeight: TOUCH_SIZE, marginTop: -space.sm, marginBottom: -space.xs},
});

export default LastAction;
