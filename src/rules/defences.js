import {readDefenceList} from './statBlock/defenceList';
import {sum} from './sum';
import {capitalize} from './wording';

export {DAMAGE_TYPES} from './statBlock/damageTypes';

// In the order that they apply.
const KINDS = [
  {kind: 'resistant', field: 'resistances', factor: 0.5},
  {kind: 'immune', field: 'immunities', factor: 0},
  {kind: 'vulnerable', field: 'vulnerabilities', factor: 2},
];

const defencesAgainst = (types, defences) =>
  KINDS.flatMap(({kind, field}) =>
    readDefenceList(defences?.[field] ?? '')
      .filter(defence => types.some(type => defence.types.includes(type)))
      .map(defence => ({...defence, kind})),
  );

const kindsAgainst = (type, inForce) => {
  const kinds = inForce
    .filter(({types}) => types.includes(type))
    .map(({kind}) => kind);
  const deciding = kinds.includes('immune') ? ['immune'] : kinds;
  return KINDS.filter(({kind}) => deciding.includes(kind));
};

const scaled = (amount, factor) => Math.floor(amount * factor);

/**
 * What `parts` (`[{amount, type}]`) come to after a save and a monster's
 * defences: `{amount, applied, qualified}`. `qualified` is the wording of each
 * defence that the GM must rule on. Those count only when `accepted`.
 */
export const resolveDamage = ({parts, saved, defences, accepted}) => {
  const types = [...new Set(parts.map(({type}) => type))];
  const relevant = defencesAgainst(types, defences);
  const inForce = relevant.filter(({wording}) => accepted || !wording);

  const outcomes = types.map(type => {
    const dealt = sum(
      parts.filter(part => part.type === type).map(({amount}) => amount),
    );
    const kinds = kindsAgainst(type, inForce);
    const factors = [saved ? 0.5 : 1, ...kinds.map(({factor}) => factor)];
    return {amount: factors.reduce(scaled, dealt), kinds};
  });

  const applied = outcomes.flatMap(({kinds}) => kinds);
  return {
    amount: sum(outcomes.map(({amount}) => amount)),
    applied: KINDS.filter(row => applied.includes(row)).map(({kind}) => kind),
    qualified: relevant
      .filter(({wording}) => wording)
      .map(({kind, wording}) => `${capitalize(kind)}: ${wording}`),
  };
};
