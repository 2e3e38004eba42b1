import Badge from 'common/Badge/Badge';
import Card from 'common/Card/Card';
import {Inline} from 'common/Layout/Layout';
import Facts from './Facts';
import RulesText from './RulesText';

const SpellBody = ({entry: spell}) => (
  <>
    {(spell.concentration || spell.ritual) && (
      <Inline wrap>
        {spell.concentration && <Badge title="Concentration" hue="blue" />}
        {spell.ritual && <Badge title="Ritual" hue="purple" />}
      </Inline>
    )}
    <Facts
      facts={{
        'Casting time': spell.castingTime,
        Range: spell.range,
        Components: spell.components,
        Duration: spell.duration,
        Classes: spell.classes.join(', '),
        Source: spell.source,
      }}
    />
    {spell.text + spell.higherLevels !== '' && (
      <Card>
        <RulesText text={spell.text} rollLabel={spell.name} />
        {spell.higherLevels !== '' && (
          <RulesText
            lead="At higher levels"
            text={spell.higherLevels}
            rollLabel={spell.name}
          />
        )}
      </Card>
    )}
  </>
);

export default SpellBody;
