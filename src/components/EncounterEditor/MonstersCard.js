import {useNavigation} from '@react-navigation/native';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import ListRow from 'common/ListRow/ListRow';
import {useSheet} from 'common/Sheet/useSheet';
import Stepper from 'common/Stepper/Stepper';
import {Subheading} from 'common/Text/Text';
import {worthOf} from 'components/EncounterList/encounterWording';
import {useSave} from 'hooks/useSave';
import {ENTRY_DETAIL, MONSTER_PICKER} from 'navigation/routes';
import {MAX_MONSTER_COUNT} from 'rules/limits';
import {stepMonsterCount} from 'store/actions';
import SuggestSheet from './SuggestSheet';
import {useStartCombat} from './useStartCombat';

const MonstersCard = ({encounter}) => {
  const {id, status, party, monsters} = encounter;
  const navigation = useNavigation();
  const save = useSave();
  const sheet = useSheet();
  const startCombat = useStartCombat(id);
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
          onPress={() =>
            navigation.navigate(ENTRY_DETAIL, {
              kind: 'monsters',
              id: entry.monsterId,
            })
          }
        />
      ))}
      {isDraft && party.length === 0 && (
        <Hint>With a party, you can also ask for a suggestion.</Hint>
      )}
      {isDraft && party.length > 0 && (
        <ListRow
          icon="wand"
          tone="accent"
          title="Suggest an encounter"
          onPress={() =>
            sheet.open(
              <SuggestSheet encounter={encounter} onStart={startCombat} />,
            )
          }
        />
      )}
    </Card>
  );
};

export default MonstersCard;
