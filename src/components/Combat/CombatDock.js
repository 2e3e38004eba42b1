import {shallowEqual, useSelector} from 'react-redux';
import Button from 'common/Button/Button';
import {Inline} from 'common/Layout/Layout';
import {clearNotice} from 'common/Notice/notify';
import Dock from 'common/Screen/Dock';
import ConcentrationPrompt from 'components/Effects/ConcentrationPrompt';
import {nextTurn, previousTurn} from 'rules/turns';
import {selectConcentrationSave, selectFightStage} from 'store/selectors';
import InitiativeButton from './InitiativeButton';
import LastAction from './LastAction';

const CombatDock = ({encounterId, controls, onEnd}) => {
  const {isWon, isInOrder, hasPrevious, hasNext} = useSelector(
    selectFightStage,
    shallowEqual,
  );
  const save = useSelector(selectConcentrationSave, shallowEqual);

  const handlePrevious = () => {
    clearNotice();
    controls.tap(previousTurn);
  };

  return (
    <Dock>
      <ConcentrationPrompt save={save} onPlay={controls.tap} />
      {isWon && <Button title="End combat" icon="flag" onPress={onEnd} />}
      {!isWon && !isInOrder && <InitiativeButton controls={controls} />}
      {/* Below whatever comes and goes, so that Undo stays under the thumb. */}
      <LastAction encounterId={encounterId} />
      <Inline wrap>
        <Button
          title="Previous turn"
          variant="outline"
          disabled={!hasPrevious}
          onPress={handlePrevious}
        />
        <Button
          grow
          title="Next turn"
          variant={isInOrder && !isWon ? 'primary' : 'outline'}
          disabled={!hasNext}
          onPress={() => controls.tap(nextTurn)}
        />
      </Inline>
    </Dock>
  );
};

export default CombatDock;
