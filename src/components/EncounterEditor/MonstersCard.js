import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import {MONSTER_PICKER} from 'navigation/routes';
import MonsterRow from './MonsterRow';
import SuggestRow from './SuggestRow';

const MonstersCard = ({encounter}) => {
  const {id, status, party, monsters} = encounter;
  const navigation = useNavigation();
  const isDraft = status === 'draft';

  return (
    <Card
      isList
      title="Monsters"
      action={
        isDraft && (
          <Button
            title="Add monsters"
            variant="link"
            onPress={() =>
              navigation.navigate(MONSTER_PICKER, {encounterId: id})
            }
          />
        )
      }>
      {monsters.map(entry => (
        <MonsterRow key={entry.id} entry={entry} isDraft={isDraft} />
      ))}
      {isDraft && party.length === 0 && (
        <Hint>With a party, you can also ask for a suggestion.</Hint>
      )}
      {isDraft && party.length > 0 && <SuggestRow encounter={encounter} />}
    </Card>
  );
};

export default MonstersCard;
