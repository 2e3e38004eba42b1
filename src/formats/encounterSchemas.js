import {MAX_HIT_POINTS, MAX_LEVEL, MAX_NAME_LENGTH} from 'rules/limits';
import {MAX_ARMOR_CLASS} from './entrySchemas';
import {optionalNumber, record, requiredText, wholeNumber} from './fields';

export const memberSchema = record({
  name: requiredText(MAX_NAME_LENGTH),
  level: wholeNumber(1, MAX_LEVEL),
  maxHp: optionalNumber(1, MAX_HIT_POINTS),
  ac: optionalNumber(0, MAX_ARMOR_CLASS),
  dexMod: optionalNumber(-10, 20),
});
