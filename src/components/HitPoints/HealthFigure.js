import {Caption, Heading} from 'common/Text/Text';

/** "17 / 24", or a dash for a player whose HP are not tracked. */
const HealthFigure = ({combatant: {currentHp, maxHp}, Type = Heading}) =>
  maxHp === null ? (
    <Type tone="muted">–</Type>
  ) : (
    <Type>
      {currentHp}
      <Caption> / {maxHp}</Caption>
    </Type>
  );

export default HealthFigure;
