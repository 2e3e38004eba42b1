import Button from 'common/Button/Button';
import Chip from 'common/Chip/Chip';
import {Fill, Inline} from 'common/Layout/Layout';
import {Caption, Label} from 'common/Text/Text';
import {MODE_TITLES} from 'components/Dice/diceWording';
import HitPointsSheet from 'components/HitPoints/HitPointsSheet';
import {
  chooseAttackOption,
  describeAttack,
  describeDamage,
} from 'rules/attackActions';
import {attackDamage} from 'rules/attackRoll';
import {dotted} from 'rules/wording';

const NATURALS = {1: 'Natural 1, a miss', 20: 'Natural 20, a critical hit'};

const AttackResult = ({attack, controls}) => (
  <>
    <Inline>
      <Fill>
        <Label>{describeAttack(attack)}</Label>
        <Caption>
          {dotted(
            attack.name,
            NATURALS[attack.natural],
            MODE_TITLES[attack.mode],
          )}
        </Caption>
      </Fill>
      {attackDamage(attack).length > 0 && (
        <Button
          title="Apply to…"
          variant="link"
          onPress={() => controls.open(HitPointsSheet, {attack})}
        />
      )}
    </Inline>
    {attack.options.map(({label, replaces, isOn, damage}, index) => (
      <Chip
        key={index}
        icon={isOn ? 'checked' : 'unchecked'}
        title={`${label}: ${replaces ? '' : '+'}${describeDamage(damage)}`}
        isOn={isOn}
        onPress={() => controls.tap(chooseAttackOption, {index})}
      />
    ))}
  </>
);

export default AttackResult;
