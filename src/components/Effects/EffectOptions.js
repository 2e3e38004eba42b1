import {useState} from 'react';
import Button from 'common/Button/Button';
import Choices from 'common/Choices/Choices';
import Field from 'common/Field/Field';
import Select from 'common/Select/Select';
import SwitchRow from 'common/SwitchRow/SwitchRow';

const MOMENTS = [
  {value: 'start', title: 'Start of turn'},
  {value: 'end', title: 'End of turn'},
];

/** Who concentrates, who else is affected, and when the effect counts down. */
const EffectOptions = ({fight, draft: {effect, set}}) => {
  const [isOpen, setIsOpen] = useState(false);
  const people = fight.combatants.map(({id, displayName}) => ({
    value: id,
    title: displayName,
  }));

  if (people.length === 1) {
    return (
      <SwitchRow
        title="I am concentrating on it"
        isOn={effect.casterId !== null}
        onChange={isOn => set({casterId: isOn ? people[0].value : null})}
      />
    );
  }

  return (
    <>
      {(isOpen || effect.casterId) && (
        <Select
          label="Concentration"
          options={[{value: null, title: 'Nobody'}, ...people]}
          value={effect.casterId}
          onChange={casterId => set({casterId})}
        />
      )}
      {isOpen ? (
        <>
          <Select
            label="Affects"
            options={people}
            value={effect.ownerIds}
            onChange={ownerIds => set({ownerIds})}
          />
          <Select
            label="Whose turn counts"
            options={[{value: null, title: 'Their own'}, ...people]}
            value={effect.turnOfId}
            onChange={turnOfId => set({turnOfId})}
          />
          <Field label="Counts down at">
            <Choices
              label="Counts down at"
              options={MOMENTS}
              value={effect.countsAt}
              onChange={countsAt => set({countsAt})}
            />
          </Field>
        </>
      ) : (
        <Button
          title="Targets, timing and concentration"
          variant="link"
          onPress={() => setIsOpen(true)}
        />
      )}
    </>
  );
};

export default EffectOptions;
