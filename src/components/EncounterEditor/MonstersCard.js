import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import ListRow from 'common/ListRow/ListRow';
import Stepper from 'common/Stepper/Stepper';
import {Subheading} from 'common/Text/Text';
import {worthOf} from 'components/EncounterList/encounterWording';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {useSave} from 'hooks/useSave';
import {MONSTER_PICKER} from 'navigation/routes';
import {MAX_MONSTER_COUNT} from 'rules/limits';
import {stepMonsterCount} from 'store/actions';
import SuggestRow from './SuggestRow';

const MonstersCard = ({encounter}) => {
  const {id, status, party, monsters} = encounter;
  const navigation = useNavigation();
  const save = useSave();
  const openMonster = useOpenEntry('monsters');
  const isDraft = status === 'draft';

  const renderCount = ({monsterId, name, count}) =>
    isDraft ? (
      <Stepper
        name={name}
        value={count}
        max={MAX_MONSTER_COUNT}
        onStep={step => save(stepMonsterCount(id, monsterId, step))}
      />
    ) : (
      <Subheading>× {count}</Subheading>
    );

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
        <ListRow
          key={entry.id}
          title={entry.name}
          caption={worthOf(entry)}
          controls={renderCount(entry)}
          onPress={() => openMonster(entry.monsterId)}
        />
      ))}
      {isDraft && party.length === 0 && (
        <Hint>With a party, you can also ask for a suggestion.</Hint>
      )}
      {isDraft && party.length > 0 && <SuggestRow encounter={encounter} />}
    </Card>
  );
};

export default MonstersCard;
