import {createCombatant} from 'rules/combatants';
import {findCombatant, liveEffects} from 'rules/fight';
import {sortCombatants} from 'rules/initiative';
import {seededRandom} from './dice';

const combatant = kind => (name, initiative, fields) =>
  createCombatant({
    id: name,
    displayName: name,
    kind,
    initiative,
    order: 0,
    maxHp: 20,
    ...fields,
  });

/** In these builders a combatant's id is its name. */
export const player = combatant('player');
export const monster = combatant('monster');

export const fightOf = (...combatants) => ({
  round: 1,
  activeId: null,
  lastAttack: null,
  statBlocks: {},
  combatants: sortCombatants(combatants),
});

/** A at 18, B at 12 and C at 5. */
export const threePlayers = () =>
  fightOf(player('A', 18), player('B', 12), player('C', 5));

let idCount = 0;

export const toolsWith = random => ({random, newId: () => `new-${++idCount}`});

/** The fight after each step: an action, or an action and its input. */
export const after = (start, ...steps) =>
  steps.reduce((fight, step) => {
    const [action, input] = [step].flat();
    return action(fight, input, toolsWith(seededRandom())).fight;
  }, start);

/** A combatant's live effects, as rounds left by name. */
export const effectsOn = (fight, id) =>
  Object.fromEntries(
    liveEffects(findCombatant(fight, id)).map(({name, roundsLeft}) => [
      name,
      roundsLeft,
    ]),
  );

export const hit = (id, amount) => ({
  targets: [{id}],
  parts: [{amount, type: null}],
});
