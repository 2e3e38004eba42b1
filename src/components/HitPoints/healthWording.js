import {downState, isDown, isDying} from 'rules/deathSaves';
import {dotted} from 'rules/wording';

/** "31 / 31 HP · 5 temporary" */
export const describeHealth = ({currentHp, maxHp, tempHp}) =>
  dotted(
    maxHp === null ? 'HP not tracked' : `${currentHp} / ${maxHp} HP`,
    tempHp > 0 && `${tempHp} temporary`,
  );

/** "Takes 6 · resistant" */
export const describeOutcome = ({amount, applied}) =>
  dotted(`Takes ${amount}`, ...applied);

/** The `{title, hue}` of each badge that a combatant's health calls for. */
export const healthBadges = combatant =>
  [
    combatant.defeated && {title: 'Defeated'},
    isDown(combatant) && {title: 'Down', hue: 'red'},
    isDown(combatant) && !isDying(combatant) && {title: downState(combatant)},
    combatant.tempHp > 0 && {title: `+${combatant.tempHp} temp`, hue: 'green'},
  ].filter(Boolean);
