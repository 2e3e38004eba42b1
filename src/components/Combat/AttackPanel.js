import {useMemo, useState} from 'react';
import Chip from 'common/Chip/Chip';
import {Inline} from 'common/Layout/Layout';
import ModeChips from 'components/Dice/ModeChips';
import {makeAttack} from 'rules/attackActions';
import {attacksOf} from 'rules/attacks';
import {signed} from 'rules/wording';
import AttackResult from './AttackResult';

/** The active monster's attacks. One tap rolls to hit and damage together. */
const AttackPanel = ({combatant: {id}, statBlock, lastAttack, controls}) => {
  const attacks = useMemo(() => attacksOf(statBlock), [statBlock]);
  const [mode, setMode] = useState('normal');

  return (
    attacks.length > 0 && (
      <>
        <Inline wrap>
          {attacks.map((attack, index) => (
            <Chip
              key={index}
              role="button"
              icon="d20"
              title={`${attack.name} ${signed(attack.bonus)}`}
              onPress={() => controls.tap(makeAttack, {id, attack, mode})}
            />
          ))}
          <Inline>
            <ModeChips isShort mode={mode} onChange={setMode} />
          </Inline>
        </Inline>
        {lastAttack && <AttackResult attack={lastAttack} controls={controls} />}
      </>
    )
  );
};

export default AttackPanel;
