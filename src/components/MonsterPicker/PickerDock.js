import {memo} from 'react';
import {useIsKeyboardOpen} from 'common/AppFrame/useIsKeyboardOpen';
import Badge from 'common/Badge/Badge';
import Button from 'common/Button/Button';
import {Inline} from 'common/Layout/Layout';
import Dock from 'common/Screen/Dock';
import DifficultySummary from 'components/EncounterEditor/DifficultySummary';
import StartCombatButton from 'components/EncounterEditor/StartCombatButton';
import {useRating} from 'hooks/useRating';

/** Above a keyboard, the difficulty shrinks to its badge. */
const PickerDock = ({encounter, onDone}) => {
  const rating = useRating(encounter);
  const isTyping = useIsKeyboardOpen();
  return (
    <Dock>
      {!isTyping && <DifficultySummary rating={rating} />}
      <Inline>
        {isTyping && rating.label && <Badge title={rating.label} />}
        <Button grow title="Done" variant="outline" onPress={onDone} />
        <StartCombatButton grow encounter={encounter} />
      </Inline>
    </Dock>
  );
};

export default memo(PickerDock);
