import Card from 'common/Card/Card';
import {Caption} from 'common/Text/Text';
import {parseDice} from 'rules/dice';
import {FEATURE_LISTS} from 'rules/entries';
import {readBonuses} from 'rules/rulesText';
import Facts from './Facts';
import Feature from './Feature';
import {FEATURE_TITLES} from './featureTitles';
import RulesText from './RulesText';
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
    {FEATURE_LISTS.filter(list => monster[list].length > 0).map(list => (
      <Card
        key={list}
        title={`${FEATURE_TITLES[list]}s`}
        action={
          list === 'legendary' && (
            <Caption>{monster.legendaryCount} a round</Caption>
          )
        }>
        {monster[list].map((feature, index) => (
          <Feature
            key={index}
            monster={monster}
            feature={feature}
            onOpenSpell={onOpenSpell}
          />
        ))}
      </Card>
    ))}
    {monster.description !== '' && (
      <Card title="Description">
        <RulesText text={monster.description} rollLabel={monster.name} />
      </Card>
    )}
  </>
);

export default StatBlock;
