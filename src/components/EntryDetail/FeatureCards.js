import Card from 'common/Card/Card';
import {Caption} from 'common/Text/Text';
import {FEATURE_LISTS} from 'rules/entries';
import Feature from './Feature';
import {FEATURE_TITLES} from './featureTitles';
import RulesText from './RulesText';

/** The rules text of a stat block: its traits, its actions and its description. */
const FeatureCards = ({monster, onOpenSpell}) => (
  <>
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

export default FeatureCards;
