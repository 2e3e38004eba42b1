import {useDeferredValue} from 'react';

/** Its children are drawn just after the rest, so that the top of a long page doesn't wait for them. */
const BelowTheFold = ({children}) => useDeferredValue(true, false) && children;

export default BelowTheFold;
