import Button from 'common/Button/Button';
import {useOneShot} from 'hooks/useOneShot';
import {useStartCombat} from './useStartCombat';

const StartCombatButton = ({encounter, ...props}) => {
  const {status, party, monsters} = encounter;
  const startCombat = useStartCombat(encounter);
  const once = useOneShot();
  const isDraft = status === 'draft';
  return (
    <Button
      {...props}
      title={isDraft ? 'Start combat' : 'Resume combat'}
      disabled={isDraft && (party.length === 0 || monsters.length === 0)}
      onPress={() => once(startCombat)}
    />
  );
};

export default StartCombatButton;
