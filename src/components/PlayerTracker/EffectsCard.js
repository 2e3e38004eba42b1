import Badge from 'common/Badge/Badge';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import Hint from 'common/Hint/Hint';
import IconButton from 'common/IconButton/IconButton';
import ListRow from 'common/ListRow/ListRow';
import AddEffectSheet from 'components/Effects/AddEffectSheet';
import EffectSheet from 'components/Effects/EffectSheet';
import {timeLeft} from 'components/Effects/effectWording';
import {removeEffect, shownEffects} from 'rules/effects';

const KindBadge = ({effect}) => {
  if (effect.casterId) {
    return <Badge title="Concentration" hue="blue" />;
  }
  return effect.isCondition && <Badge title="Condition" hue="purple" />;
};

const EffectsCard = ({player, controls}) => {
  const ownerId = player.id;
  const effects = shownEffects(player);
  return (
    <Card
      isList
      title="Effects"
      action={
        <Button
          title="Add effect"
          variant="link"
          onPress={() => controls.open(AddEffectSheet, {id: ownerId})}
        />
      }>
      {effects.map(effect => (
        <ListRow
          key={effect.id}
          title={effect.name}
          label={`${effect.name}, ${timeLeft(effect)}`}
          caption={timeLeft(effect)}
          onPress={() => controls.open(EffectSheet, {ownerId, effect})}
          controls={
            <IconButton
              icon="close"
              label={`Remove ${effect.name}`}
              onPress={() => controls.tap(removeEffect, {ownerId, effect})}
            />
          }>
          <KindBadge effect={effect} />
        </ListRow>
      ))}
      {effects.length === 0 && (
        <Hint>Add a spell or a condition, and it counts down each round.</Hint>
      )}
    </Card>
  );
};

export default EffectsCard;
