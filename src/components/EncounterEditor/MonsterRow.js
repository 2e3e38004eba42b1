import {memo} from 'react';
import ListRow from 'common/ListRow/ListRow';
import Stepper from 'common/Stepper/Stepper';
import {Subheading} from 'common/Text/Text';
import {worthOf} from 'components/EncounterList/encounterWording';
import {useOpenEntry} from 'hooks/useOpenEntry';
import {useSave} from 'hooks/useSave';
import {MAX_MONSTER_COUNT} from 'rules/limits';
import {stepMonsterCount} from 'store/actions';

const MonsterRow = ({entry, isDraft}) => {
  const {encounterId, monsterId, name, count} = entry;
  const save = useSave();
  const openMonster = useOpenEntry('monsters');
  return (
    <ListRow
      title={name}
      caption={worthOf(entry)}
      controls={
        isDraft ? (
          <Stepper
            name={name}
            value={count}
            max={MAX_MONSTER_COUNT}
            onStep={step =>
              save(stepMonsterCount(encounterId, monsterId, step))
            }
          />
        ) : (
          <Subheading>× {count}</Subheading>
        )
      }
      onPress={() => openMonster(monsterId)}
    />
  );
};

export default memo(MonsterRow);
