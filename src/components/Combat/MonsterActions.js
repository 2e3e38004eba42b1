import {useMemo, useState} from 'react';
import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import ModeChips from 'components/Dice/ModeChips';
import {makeAttack} from 'rules/attackActions';
import {attacksOf} from 'rules/attacks';
import {isLegendary} from 'rules/uses';
import {signed} from 'rules/wording';
import AttackResult from './AttackResult';
import UseChip from './UseChip';

/** What the active monster can do. One tap rolls an attack to hit and its damage. */
const MonsterActions = ({
  combatant: {id, uses},
  statBlock,
  lastAttack,
  controls,
}) => {
  const attacks = useMemo(() => attacksOf(statBlock), [statBlock]);
  const [mode, setMode] = useState('normal');
  // A caster's many spells are counted in its details instead.
  const abilities = uses.filter(use => !use.isSpell && !isLegendary(use));

  return (
    attacks.length + abilities.length > 0 && (
      <>
        <Inline wrap>
          {attacks.map((attack, index) => (
            <Chip
              key={index}
              role="button"
              title={`${attack.name} ${signed(attack.bonus)}`}
              onPress={() => controls.tap(makeAttack, {id, attack, mode})}
            />
          ))}
          {attacks.length > 0 && (
            <Inline>
              <ModeChips isShort mode={mode} onChange={setMode} />
            </Inline>
          )}
          {abilities.map(use => (
            <UseChip key={use.name} id={id} use={use} onPlay={controls.tap} />
          ))}
        </Inline>
        {lastAttack && <AttackResult attack={lastAttack} controls={controls} />}
      </>
    )
  );
};

export default MonsterActions;
