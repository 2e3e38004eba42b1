import Badge from 'common/Badge/Badge';
import Card from 'common/Card/Card';
import {Inline} from 'common/Layout/Layout';
import {capitalize} from 'rules/wording';
import Facts from './Facts';
import RulesText from './RulesText';

const ItemBody = ({entry: item}) => (
  <>
    <Card>
      <Inline wrap>
        <Badge title={capitalize(item.rarity)} />
        {item.attunement && <Badge title="Requires attunement" hue="yellow" />}
      </Inline>
      <RulesText text={item.text} rollLabel={item.name} />
    </Card>
    <Facts facts={{Source: item.source}} />
  </>
);

export default ItemBody;
