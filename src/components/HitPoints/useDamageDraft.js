import {useState} from 'react';
import {useNumberEntry} from 'common/NumberPad/useNumberEntry';
import {attackDamage} from 'rules/attackRoll';
import {damageTo} from 'rules/hitPoints';
import {MAX_HIT_POINTS} from 'rules/limits';
import {sum} from 'rules/sum';

const newTarget = id => ({id, saved: false, accepted: false});

/** The amount, type and targets being chosen. A rolled `attack` stands until a number is typed. */
export const useDamageDraft = ({fight, id, attack}) => {
  const entry = useNumberEntry(MAX_HIT_POINTS);
  const [type, setType] = useState(null);
  const [targets, setTargets] = useState(id ? [newTarget(id)] : []);

  const isRolled = Boolean(attack) && entry.value === null;
  const parts = isRolled
    ? attackDamage(attack)
    : [{amount: entry.value ?? 0, type}];
  const targetOf = targetId => targets.find(target => target.id === targetId);
  const without = targetId => targets.filter(target => target.id !== targetId);

  return {
    entry,
    type,
    setType,
    isRolled,
    parts,
    amount: sum(parts.map(part => part.amount)),
    hasAmount: isRolled || entry.value !== null,
    targets,
    targetOf,
    outcomeFor: target => damageTo(fight, target, parts),
    toggleTarget: targetId =>
      setTargets(
        targetOf(targetId)
          ? without(targetId)
          : [...targets, newTarget(targetId)],
      ),
    // Marking someone makes them a target too, which saves a tap.
    toggleMark: (targetId, mark) => {
      const target = targetOf(targetId) ?? newTarget(targetId);
      setTargets([...without(targetId), {...target, [mark]: !target[mark]}]);
    },
  };
};
