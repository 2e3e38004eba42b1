import {StyleSheet} from 'react-native';
import Card from 'common/Card/Card';
import Figures from 'common/Figures/Figures';
import Grid from 'common/Grid/Grid';
import {Body, Caption, Subheading} from 'common/Text/Text';
import Touchable from 'common/Touchable/Touchable';
import {useRoll} from 'hooks/useRoll';
import {ABILITIES, abilityModifier} from 'rules/abilities';
import {d20Plus, formatDice} from 'rules/dice';
import {formatNumber, signed} from 'rules/wording';

/** The top of a stat block: its main figures, and the abilities to roll. */
const Vitals = ({monster}) => {
  const roll = useRoll();

  const abilityCell = ability => {
    const name = ability.toUpperCase();
    const modifier = abilityModifier(monster[ability]);
    return (
      <Touchable
        key={ability}
        label={`Roll ${name} ${monster[ability]}, ${signed(modifier)}`}
        onPress={() =>
          roll(formatDice(d20Plus(modifier)), `${monster.name}: ${name}`)
        }
        style={styles.ability}>
        <Caption>{name}</Caption>
        <Subheading>{monster[ability]}</Subheading>
        <Body tone="accent">{signed(modifier)}</Body>
      </Touchable>
    );
  };

  return (
    <Card>
      <Figures
        figures={{
          AC: monster.ac,
          HP: monster.hp,
          CR: monster.cr,
          XP: formatNumber(monster.xp),
        }}
      />
      <Grid rows={[ABILITIES.map(abilityCell)]} />
    </Card>
  );
};

const styles = StyleSheet.create({ability: {alignItems: 'center'}});

export default Vitals;
