import {useState} from 'react';
import Button from 'common/Button/Button';
import Sheet from 'common/Sheet/Sheet';
import {useSheetSubmit} from 'common/Sheet/useSheetSubmit';
import {describeAttack} from 'rules/attackActions';
import {findCombatant} from 'rules/fight';
import {dealDamage, grantTempHp, heal} from 'rules/hitPoints';
import {countOf, listOf} from 'rules/wording';
import AmountPad from './AmountPad';
import {describeHealth} from './healthWording';
import TargetList from './TargetList';
import {useDamageDraft} from './useDamageDraft';

const headerOf = (chosen, attack) => {
  if (attack) {
    return {title: attack.name, caption: describeAttack(attack)};
  }
  return chosen.length === 1
    ? {title: chosen[0].displayName, caption: describeHealth(chosen[0])}
    : {
        title: countOf(chosen.length, 'target'),
        caption:
          listOf(chosen.map(({displayName}) => displayName)) ||
          'Choose who is hit',
      };
};

/** Damage, healing and temporary HP. It starts from a combatant's `id`, or from a rolled `attack`. */
const HitPointsSheet = ({play, ...start}) => {
  const {fight, attack} = start;
  const {submit, error} = useSheetSubmit();
  const draft = useDamageDraft(start);
  const [showsTargets, setShowsTargets] = useState(Boolean(attack));
  const {targets, parts, amount, hasAmount} = draft;

  const applyButton = (title, variant, action) => (
    <Button
      grow
      title={title}
      variant={variant}
      disabled={!hasAmount || targets.length === 0}
      onPress={() =>
        submit(() =>
          play(action, {
            targets,
            parts,
            amount,
            isCritical: attack?.natural === 20,
          }),
        )
      }
    />
  );

  const footer =
    showsTargets && !hasAmount ? (
      <Button
        grow
        title="Enter amount"
        onPress={() => setShowsTargets(false)}
      />
    ) : (
      <>
        {!attack && applyButton('Temp HP', 'outline', grantTempHp)}
        {!attack && applyButton('Heal', 'good', heal)}
        {applyButton('Damage', 'primary', dealDamage)}
      </>
    );

  return (
    <Sheet
      {...headerOf(
        targets.map(({id}) => findCombatant(fight, id)),
        attack,
      )}
      listLength={showsTargets ? fight.combatants.length : undefined}
      error={error ?? draft.entry.refusal}
      footer={footer}>
      {showsTargets ? (
        <TargetList
          {...start}
          draft={draft}
          onEditAmount={() => setShowsTargets(false)}
        />
      ) : (
        <AmountPad
          draft={draft}
          onChooseTargets={
            fight.combatants.length > 1
              ? () => setShowsTargets(true)
              : undefined
          }
        />
      )}
    </Sheet>
  );
};

export default HitPointsSheet;
