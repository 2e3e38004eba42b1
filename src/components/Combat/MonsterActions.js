import {weakMapMemoize} from '@reduxjs/toolkit';
import {memo, useCallback, useState} from 'react';
import {Inline} from 'common/Layout/Layout';
import ModeChips from 'components/Dice/ModeChips';
import {makeAttack} from 'rules/attackActions';
import {attacksOf} from 'rules/attacks';
import {saveAttacksOf} from 'rules/saveAttacks';
import {isLegendary} from 'rules/uses';
import AttackChip from './AttackChip';
import AttackResult from './AttackResult';
import UseChip from './UseChip';

// Read from a stat block's text once, however many turns its monsters take.
const readAttacks = weakMapMemoize(statBlock => [
  ...attacksOf(statBlock),
  ...saveAttacksOf(statBlock),
]);

/** What the active monster can do. One tap rolls an attack to hit and its damage. */
const MonsterActions = ({id, uses, statBlock, lastAttack, controls}) => {
  const attacks = readAttacks(statBlock);
  const [mode, setMode] = useState('normal');
  // A caster's many spells are counted in its details instead.
  const abilities = uses.filter(
    use =>
      !use.isSpell &&
      !isLegendary(use) &&
      !attacks.some(({name}) => name === use.name),
  );
  const toHit = attacks.filter(({save}) => !save);

  const handleAttack = useCallback(
    attack => controls.tap(makeAttack, {id, attack, mode}),
    [controls, id, mode],
  );

  const renderAttack = (attack, index) => (
    <AttackChip
      key={index}
      attack={attack}
      use={uses.find(({name}) => name === attack.name)}
      onAttack={handleAttack}
    />
  );

  return (
    attacks.length + abilities.length > 0 && (
      <>
        <Inline wrap>
          {toHit.map(renderAttack)}
          {toHit.length > 0 && (
            <Inline>
              <ModeChips isShort mode={mode} onChange={setMode} />
            </Inline>
          )}
          {attacks.filter(({save}) => save).map(renderAttack)}
          {abilities.map(use => (
            <UseChip key={use.name} id={id} use={use} onPlay={controls.tap} />
          ))}
        </Inline>
        {lastAttack && <AttackResult attack={lastAttack} controls={controls} />}
      </>
    )
  );
};

export default memo(MonsterActions);
