import monsters from 'assets/content/monsters.json';
import {chooseAttackOption, makeAttack} from 'rules/attackActions';
import {attacksOf} from 'rules/attacks';
import {pickOne, rollDie} from 'rules/chance';
import {keepConcentration, loseConcentration} from 'rules/concentration';
import {isDying, markDeathSave, rollDeathSave} from 'rules/deathSaves';
import {addEffect, removeEffect} from 'rules/effects';
import {activeCombatant, liveEffects, statBlockOf} from 'rules/fight';
import {dealDamage, grantTempHp, heal} from 'rules/hitPoints';
import {rollInitiative, setInitiative} from 'rules/initiative';
import * as roster from 'rules/roster';
import {saveAttacksOf} from 'rules/saveAttacks';
import {hasPreviousTurn, nextTurn, previousTurn} from 'rules/turns';
import {stepUse} from 'rules/uses';

export const NAMES = [
  'Mira',
  "O'Neil; DROP TABLE",
  'Дракон 🐉',
  '**Bold**',
  'Goblin 2',
];
const EFFECTS = ['Bless', 'Haste', 'Poisoned', 'Stunned'];

/** Any `[action, input]` that the Combat screen offers on this fight. */
export const randomAction = (fight, random) => {
  const any = choices => pickOne(choices, random);
  const isTrue = () => any([true, false]);
  const amount = rollDie(30, random);
  const joins = [
    [
      roster.addMonsters,
      {monster: any(monsters), count: any([1, 2]), rollHitPoints: isTrue()},
    ],
    [
      roster.addCombatant,
      {kind: 'player', displayName: any(NAMES), maxHp: any([null, amount])},
    ],
  ];
  if (fight.combatants.length === 0) {
    return any(joins);
  }

  const someone = any(fight.combatants);
  const {id} = someone;
  const anyIdOrNone = () => any([null, any(fight.combatants).id]);
  const targets = [{id, saved: isTrue()}];
  const active = activeCombatant(fight);
  const statBlock = statBlockOf(fight, active);
  const attack =
    statBlock && any([...attacksOf(statBlock), ...saveAttacksOf(statBlock)]);
  const effect = any(liveEffects(someone));
  const use = any(someone.uses.filter(({left}) => left > 0));

  const offered = [
    ...Array(5).fill([nextTurn]),
    hasPreviousTurn(fight) && [previousTurn],
    fight.combatants.length < 12 && any(joins),
    [roster.removeCombatant, {id}],
    [roster.editCombatant, {id, displayName: any(NAMES), maxHp: amount}],
    someone.kind === 'monster' &&
      someone.currentHp > 0 && [roster.setDefeated, {id, defeated: isTrue()}],
    [setInitiative, {id, initiative: amount - 5}],
    [rollInitiative, {byKind: isTrue()}],
    ...Array(2).fill([
      dealDamage,
      {targets, parts: [{amount, type: any([null, 'fire'])}]},
    ]),
    [heal, {targets, amount}],
    [grantTempHp, {targets, amount}],
    ...Array(2).fill([
      addEffect,
      {
        ownerIds: [id],
        name: any(EFFECTS),
        rounds: any([null, 1, 2]),
        countsAt: any(['start', 'end']),
        turnOfId: anyIdOrNone(),
        casterId: anyIdOrNone(),
      },
    ]),
    effect && [removeEffect, {ownerId: id, effect}],
    someone.concentrationDcs.length > 0 && [
      any([keepConcentration, loseConcentration]),
      {id},
    ],
    isDying(someone) && [
      any([markDeathSave, rollDeathSave]),
      {id, isSuccess: isTrue()},
    ],
    use && [stepUse, {id, name: use.name, step: -1}],
    attack &&
      active.uses.every(({left}) => left > 0) && [
        makeAttack,
        {id: active.id, attack, mode: 'adv'},
      ],
    fight.lastAttack?.options.length > 0 && [chooseAttackOption, {index: 0}],
  ];
  return any(offered.filter(Boolean));
};
