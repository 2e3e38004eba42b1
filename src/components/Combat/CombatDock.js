import {memo} from 'react';
import Button from 'common/Button/Button';
import {Inline} from 'common/Layout/Layout';
import {clearNotice} from 'common/Notice/notify';
import Dock from 'common/Screen/Dock';
import ConcentrationPrompt from 'components/Effects/ConcentrationPrompt';
import {hasPreviousTurn, nextTurn, previousTurn} from 'rules/turns';
import InitiativeButton from './InitiativeButton';
import LastAction from './LastAction';

const TurnButtons = memo(({hasPrevious, hasNext, isMain, onPlay}) => (
  <Inline wrap>
    <Button
      title="Previous turn"
      variant="outline"
      disabled={!hasPrevious}
      onPress={() => {
        clearNotice();
        onPlay(previousTurn);
      }}
    />
    <Button
      grow
      title="Next turn"
      variant={isMain ? 'primary' : 'outline'}
      disabled={!hasNext}
      onPress={() => onPlay(nextTurn)}
    />
  </Inline>
));

const CombatDock = ({fight, controls, onEnd}) => {
  const {id, combatants} = fight;
  const isWon = combatants.every(
    ({kind, defeated}) => kind === 'player' || defeated,
  );
  const isInOrder = combatants.every(({initiative}) => initiative !== null);
  return (
    <Dock>
      <ConcentrationPrompt fight={fight} onPlay={controls.tap} />
      {isWon && <Button title="End combat" icon="flag" onPress={onEnd} />}
      {!isWon && !isInOrder && (
        <InitiativeButton fight={fight} controls={controls} />
      )}
      {/* Below whatever comes and goes, so that Undo stays under the thumb. */}
      <LastAction encounterId={id} />
      <TurnButtons
        hasPrevious={hasPreviousTurn(fight)}
        hasNext={combatants.length > 0}
        isMain={isInOrder && !isWon}
        onPlay={controls.tap}
      />
    </Dock>
  );
};

export default CombatDock;
