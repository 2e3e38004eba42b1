import {useCallback, useState} from 'react';
import {formatNumber} from 'rules/wording';

const BLANK = {digits: '', isNegative: false, isTooLarge: false};

const afterKey = (entry, key, max) => {
  if (key === 'clear') {
    return BLANK;
  }
  if (key === 'sign') {
    return {...entry, isNegative: !entry.isNegative};
  }
  const digits =
    key === 'erase'
      ? entry.digits.slice(0, -1)
      : String(Number(entry.digits + key));
  return Number(digits) > max
    ? {...entry, isTooLarge: true}
    : {...entry, digits, isTooLarge: false};
};

/** The number being typed on a NumberPad. `value` is null until there is a digit. */
export const useNumberEntry = max => {
  const [{digits, isNegative, isTooLarge}, setEntry] = useState(BLANK);
  const onKey = useCallback(
    key => setEntry(entry => afterKey(entry, key, max)),
    [max],
  );
  const text = isNegative && digits !== '0' ? `-${digits}` : digits;
  return {
    text,
    value: digits === '' ? null : Number(text),
    refusal: isTooLarge ? `The limit is ${formatNumber(max)}` : null,
    onKey,
  };
};
