import {capitalize} from 'rules/wording';

/** Plain values as the `{value, title}` options that every chooser takes. */
export const toOptions = (values, titleOf = capitalize) =>
  values.map(value => ({value, title: titleOf(value)}));
