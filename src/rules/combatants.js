import {abilityModifier} from './abilities';
import {nextCopyNames} from './copyNames';
import {NO_DEATH_SAVES} from './deathSaves';
import {parseDice, rollDice} from './dice';
import {usesOf} from './limitedAbilities';
import {MAX_COMBATANTS, MAX_HIT_POINTS} from './limits';
import Refusal from './Refusal';

/** A whole combatant from the fields that are known. It starts unhurt. */
export const createCombatant = ({
  maxHp = null,
  currentHp,
  dexMod,
  xp,
  ...fields
}) => ({
  refId: null,
  initiative: null,
  ac: null,
  tempHp: 0,
  defeated: false,
  uses: [],
  concentrationDcs: [],
  effects: [],
  ...NO_DEATH_SAVES,
  ...fields,
  dexMod: dexMod ?? 0,
  xp: xp ?? 0,
  maxHp,
  currentHp: maxHp === null ? null : Math.min(currentHp ?? maxHp, maxHp),
});

const rolledHitPoints = (monster, random) => {
  const dice = parseDice(monster.hitDice);
  if (!dice) {
    return monster.hp;
  }
  const {total} = rollDice(dice, 'normal', random);
  return Math.min(Math.max(total, 1), MAX_HIT_POINTS);
};

const checkRoom = (combatants, count) => {
  if (combatants.length + count > MAX_COMBATANTS) {
    throw new Refusal(`A fight holds at most ${MAX_COMBATANTS} combatants`);
  }
};

/** The combatants, with newcomers made from these fields after them. */
export const join = (combatants, newcomers, newId) => {
  checkRoom(combatants, newcomers.length);
  const first = Math.max(-1, ...combatants.map(({order}) => order)) + 1;
  return [
    ...combatants,
    ...newcomers.map((fields, index) =>
      createCombatant({...fields, id: newId(), order: first + index}),
    ),
  ];
};

/** A monster's figures are copied as it joins, so the fight stands alone. */
export const joinMonsters = (
  combatants,
  {monster, count, rollHitPoints},
  {random, newId},
) => {
  // Checked before the copies are made, since the count is whatever was typed.
  checkRoom(combatants, count);
  const copied = {
    kind: 'monster',
    refId: monster.id,
    dexMod: abilityModifier(monster.dex),
    ac: monster.ac,
    xp: monster.xp,
    uses: usesOf(monster),
  };
  const copies = nextCopyNames(monster.name, count, combatants).map(
    displayName => ({
      ...copied,
      displayName,
      maxHp: rollHitPoints ? rolledHitPoints(monster, random) : monster.hp,
    }),
  );
  return join(combatants, copies, newId);
};

/** Everyone in an encounter as its fight begins. A member may bring `currentHp`. */
export const musterCombatants = ({party, monsters, rollHitPoints}, tools) => {
  const players = party.map(({id, name, maxHp, currentHp, ac, dexMod}) => ({
    kind: 'player',
    refId: id,
    displayName: name,
    maxHp,
    currentHp,
    ac,
    dexMod,
  }));
  return monsters.reduce(
    (combatants, entry) =>
      joinMonsters(combatants, {...entry, rollHitPoints}, tools),
    join([], players, tools.newId),
  );
};
