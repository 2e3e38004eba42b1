import Button from 'common/Button/Button';
import {Inline} from 'common/Layout/Layout';
import Dock from 'common/Screen/Dock';
import DifficultySummary from 'components/EncounterEditor/DifficultySummary';
import StartCombatButton from 'components/EncounterEditor/StartCombatButton';
import {useRating} from 'hooks/useRating';

const PickerDock = ({encounter, onDone}) => (
  <Dock>
    <DifficultySummary rating={useRating(encounter)} />
    <Inline>
      <Button grow title="Done" variant="outline" onPress={onDone} />
      <StartCombatButton grow encounter={encounter} />
    </Inline>
  </Dock>
);

export default PickerDock;
