import Badge from 'common/Badge/Badge';
import Button from 'common/Button/Button';
import Card from 'common/Card/Card';
import HealthBar from 'common/HealthBar/HealthBar';
import {Inline} from 'common/Layout/Layout';
import {Title} from 'common/Text/Text';
import DeathSaves from 'components/HitPoints/DeathSaves';
import HealthFigure from 'components/HitPoints/HealthFigure';
import {healthBadges} from 'components/HitPoints/healthWording';
import HitPointsSheet from 'components/HitPoints/HitPointsSheet';
import {isDying} from 'rules/deathSaves';
import CharacterSheet from './CharacterSheet';

const HealthCard = ({player, controls}) => {
  const {id, currentHp, maxHp} = player;
  const badges = healthBadges(player);

  if (maxHp === null) {
    return (
      <Card title="Hit points">
        <Button
          title="Set name and hit points"
          variant="outline"
          onPress={() => controls.open(CharacterSheet)}
        />
      </Card>
    );
  }

  return (
    <Card
      title="Hit points"
      action={<HealthFigure combatant={player} Type={Title} />}>
      <HealthBar isLarge currentHp={currentHp} maxHp={maxHp} />
      {badges.length > 0 && (
        <Inline wrap>
          {badges.map(badge => (
            <Badge key={badge.title} {...badge} />
          ))}
        </Inline>
      )}
      {isDying(player) && (
        <DeathSaves combatant={player} onPlay={controls.tap} />
      )}
      <Button
        title="Damage or heal"
        variant="outline"
        onPress={() => controls.open(HitPointsSheet, {id})}
      />
    </Card>
  );
};

export default HealthCard;
