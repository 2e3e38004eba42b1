import {featuresOf} from './statBlock/features';
import {listedSpells} from './statBlock/spellLists';
import {capitalize} from './wording';

const counter = (name, {kind, max, rechargeOn}, isSpell) => ({
  name,
  kind,
  max,
  left: max,
  rechargeOn,
  rolledRound: 0,
  refilled: 0,
  isSpell,
});

const legendaryCounters = ({legendaryCount: max}) => {
  const limit = {kind: 'legendary', max, rechargeOn: null};
  return max > 0 ? [counter('Legendary actions', limit, false)] : [];
};

const featureCounters = features =>
  features
    .filter(({limit}) => limit)
    .map(({name, limit}) => counter(name, limit, false));

const spellCounters = features =>
  features
    .flatMap(({text}) => listedSpells(text))
    .filter(({limit}) => limit)
    .map(({name, limit}) => counter(capitalize(name), limit, true));

const withUniqueNames = counters => {
  const taken = new Set();
  return counters.map(use => {
    let {name} = use;
    for (let number = 2; taken.has(name); number++) {
      name = `${use.name} ${number}`;
    }
    taken.add(name);
    return {...use, name};
  });
};

/**
 * What a monster can use only so often, as `{name, kind, max, left, rechargeOn,
 * rolledRound, refilled, isSpell}`. A kind is 'legendary', 'recharge', 'day' or
 * 'rest'. `rolledRound` is when it last rolled or refilled, and `refilled` by how much.
 */
export const usesOf = monster => {
  const features = featuresOf(monster);
  return withUniqueNames([
    ...legendaryCounters(monster),
    ...featureCounters(features),
    ...spellCounters(features),
  ]);
};
