import {capitalize, dotted, formatNumber} from 'rules/wording';

export const statusOf = ({status, round}) =>
  dotted(capitalize(status), status === 'active' && `round ${round}`);

/** "4 × Goblin", or just "Bugbear". */
export const groupTitle = ({name, count}) =>
  count > 1 ? `${count} × ${name}` : name;

export const worthOf = ({cr, xp}) =>
  dotted(`CR ${cr}`, `${formatNumber(xp)} XP each`);
