import {correct, correctFields, correctWording} from './correct.mjs';
import {COPIED_ACTIONS, FIELDS, WORDING} from './corrections/monsters.mjs';
import {USE_LIMITS} from './corrections/useLimits.mjs';
import {toBundledEntry} from './entry.mjs';
import {toStatBlock} from './statBlock.mjs';

const copyAction = (monsters, [action, from, to]) => {
  const copies = monsters
    .filter(({name}) => name === from)
    .flatMap(({actions}) => actions)
    .filter(({name}) => name === action);
  const change = monster =>
    monster.actions.some(({name}) => name === action)
      ? monster
      : {...monster, actions: [...monster.actions, ...copies]};
  return correct(monsters, to, change, action);
};

const addUseLimit = (monsters, [name, limit, owners = /./]) => {
  const rename = feature =>
    feature.name === name ? {...feature, name: `${name} (${limit})`} : feature;
  const change = monster => ({
    ...monster,
    traits: monster.traits.map(rename),
    actions: monster.actions.map(rename),
  });
  return correct(monsters, owners, change, name);
};

export const buildMonsters = rows => {
  let monsters = rows.map(toStatBlock);
  monsters = correctFields(monsters, FIELDS);
  monsters = correctWording(monsters, WORDING);
  monsters = COPIED_ACTIONS.reduce(copyAction, monsters);
  monsters = USE_LIMITS.reduce(addUseLimit, monsters);
  return monsters.map(toBundledEntry);
};
