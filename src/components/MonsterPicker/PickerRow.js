import {memo} from 'react';
import IconButton from 'common/IconButton/IconButton';
import Stepper from 'common/Stepper/Stepper';
import EntryRow from 'components/Compendium/EntryRow';
import {MAX_MONSTER_COUNT} from 'rules/limits';

/** `count` is how many of this monster the encounter has, if any. */
const PickerRow = ({monster, count, onAdd, onStep, onOpen}) => (
  <EntryRow
    kind="monsters"
    entry={monster}
    label={`Add ${monster.name}`}
    controls={
      count ? (
        <Stepper
          name={monster.name}
          value={count}
          max={MAX_MONSTER_COUNT}
          onStep={by => onStep(monster.id, by)}
        />
      ) : (
        <IconButton
          icon="book"
          tone="muted"
          label={`About ${monster.name}`}
          onPress={() => onOpen(monster.id)}
        />
      )
    }
    onPress={onAdd}
  />
);

export default memo(PickerRow);
