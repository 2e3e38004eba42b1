import OutOfSight from 'common/OutOfSight/OutOfSight';
import {parseDice} from 'rules/dice';
import {readBonuses} from 'rules/rulesText';
import Facts from './Facts';
import FeatureCards from './FeatureCards';
import Spans from './Spans';
import Vitals from './Vitals';

const factsOf = monster => {
  const {name, hitDice, saves, skills} = monster;
  const rollable = (spans, what) => (
    <Spans spans={spans} rollLabel={`${name}: ${what}`} />
  );
  return {
    Speed: monster.speed,
    Armor: monster.acNote,
    'Hit dice': parseDice(hitDice)
      ? rollable([{text: hitDice, roll: hitDice}], 'hit points')
      : hitDice,
    Saves: saves && rollable(readBonuses(saves), 'save'),
    Skills: skills && rollable(readBonuses(skills), 'skill'),
    Vulnerable: monster.vulnerabilities,
    Resistant: monster.resistances,
    Immune: monster.immunities,
    'Condition immunity': monster.conditionImmunities,
    Senses: monster.senses,
    Languages: monster.languages,
    Source: monster.source,
  };
};

const StatBlock = ({entry: monster, onOpenSpell}) => (
  <>
    <Vitals monster={monster} />
    <Facts facts={factsOf(monster)} />
    <OutOfSight>
      <FeatureCards monster={monster} onOpenSpell={onOpenSpell} />
    </OutOfSight>
  </>
);

export default StatBlock;
