import {StyleSheet, View} from 'react-native';
import Card from 'common/Card/Card';
import Chevron from 'common/Icon/Chevron';
import ListRow from 'common/ListRow/ListRow';
import {Body, Subheading, Tag} from 'common/Text/Text';
import {COINS, treasureValue} from 'rules/treasure';
import {capitalize, dotted, formatNumber} from 'rules/wording';

const TreasureCard = ({treasure, action, onOpenItem}) => {
  const {kind, crBand, gems, art, itemIds, itemNames} = treasure;
  const coins = COINS.filter(coin => treasure[coin] > 0).map(
    coin => `${formatNumber(treasure[coin])} ${coin}`,
  );
  const sections = {
    Coins: coins.join(', '),
    Gems: gems.join('\n'),
    'Art objects': art.join('\n'),
  };

  return (
    <Card
      isList
      title={dotted(capitalize(kind), `CR ${crBand}`)}
      action={action}>
      {Object.entries(sections)
        .filter(([, lines]) => lines)
        .map(([title, lines]) => (
          <View key={title} style={styles.section}>
            <Tag tone="muted">{title}</Tag>
            <Body>{lines}</Body>
          </View>
        ))}
      {itemNames.map((name, index) =>
        itemIds[index] ? (
          <ListRow
            key={index}
            role="link"
            icon="sparkles"
            tone="accent"
            title={name}
            onPress={() => onOpenItem(itemIds[index])}>
            <Chevron />
          </ListRow>
        ) : (
          <ListRow key={index} icon="sparkles" title={name} />
        ),
      )}
      <ListRow
        title="Total value"
        caption={itemNames.length > 0 && 'Without magic items'}>
        <Subheading>{formatNumber(treasureValue(treasure))} gp</Subheading>
      </ListRow>
    </Card>
  );
};

const styles = StyleSheet.create({section: {paddingVertical: 10}});

export default TreasureCard;
