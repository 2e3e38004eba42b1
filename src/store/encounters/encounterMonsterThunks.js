import {MAX_MONSTER_COUNT} from 'rules/limits';
import {nextPosition} from 'rules/nextPosition';
import Refusal from 'rules/Refusal';
import {editDraft} from './editEncounter';

/** Adds `step` of a monster, or takes some away. At none, its entry goes. */
export const stepMonsterCount = (encounterId, monsterId, step) =>
  editDraft(encounterId, ({monsters}, {newId}) => {
    const entry = monsters.find(each => each.monsterId === monsterId) ?? {
      id: newId(),
      encounterId,
      monsterId,
      position: nextPosition(monsters),
      count: 0,
    };
    if (step > 0 && entry.count === MAX_MONSTER_COUNT) {
      throw new Refusal(`The limit is ${MAX_MONSTER_COUNT} of one monster`);
    }
    const count = Math.min(entry.count + step, MAX_MONSTER_COUNT);
    const table = 'encounterMonsters';
    return [
      count > 0
        ? {table, put: [{...entry, count}]}
        : {table, remove: [entry.id]},
    ];
  });

export const replaceMonsters = (encounterId, group) =>
  editDraft(encounterId, ({monsters}, {newId}) => [
    {table: 'encounterMonsters', remove: monsters.map(({id}) => id)},
    {
      table: 'encounterMonsters',
      put: group.map(({monster, count}, position) => ({
        id: newId(),
        encounterId,
        position,
        monsterId: monster.id,
        count,
      })),
    },
  ]);
