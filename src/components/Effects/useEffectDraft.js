import {useState} from 'react';
import {useQuery} from 'hooks/useQuery';
import {CONDITIONS} from 'rules/conditions';
import {durationInRounds} from 'rules/durations';
import {activeCombatant} from 'rules/fight';
import {searchKey} from 'rules/search';
import {searchEntries} from 'store/actions';

const SPELLS_OFFERED = 6;

/**
 * The effect being added. A spell's name fills in its duration and its
 * concentration, and whatever the user sets by hand comes before those.
 */
export const useEffectDraft = (fight, id) => {
  const [typed, setTyped] = useState('');
  const [condition, setCondition] = useState(null);
  const [chosen, setChosen] = useState({});
  const {data} = useQuery(searchEntries, {
    kind: 'spells',
    text: typed,
    limit: SPELLS_OFFERED,
  });

  const key = searchKey(typed);
  const spells = key && data ? data.rows : [];
  const spell = condition
    ? undefined
    : spells.find(({name}) => searchKey(name) === key);

  return {
    typed,
    conditions: CONDITIONS.filter(name => searchKey(name).includes(key)),
    spells,
    effect: {
      name: condition ?? spell?.name ?? typed.trim(),
      ownerIds: [id],
      rounds: String((spell && durationInRounds(spell.duration)) ?? ''),
      countsAt: 'start',
      turnOfId: null,
      // Whoever has the turn is the likeliest caster.
      casterId: spell?.concentration ? activeCombatant(fight).id : null,
      ...chosen,
    },
    type: text => {
      setTyped(text);
      setCondition(null);
    },
    pickCondition: setCondition,
    set: changes => setChosen(earlier => ({...earlier, ...changes})),
  };
};
