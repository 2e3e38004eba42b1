import Dock from 'common/Screen/Dock';
import {useRating} from 'hooks/useRating';
import DifficultyMeter from './DifficultyMeter';
import DifficultySummary from './DifficultySummary';
import StartCombatButton from './StartCombatButton';

const EditorDock = ({encounter}) => {
  const rating = useRating(encounter);
  return (
    <Dock>
      <DifficultySummary rating={rating} />
      {encounter.party.length > 0 && <DifficultyMeter rating={rating} />}
      {encounter.status !== 'completed' && (
        <StartCombatButton encounter={encounter} />
      )}
    </Dock>
  );
};

export default EditorDock;
