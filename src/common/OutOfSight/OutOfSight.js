import {useDeferredValue} from 'react';

/** For what lies mostly beyond the screen's edge. It is drawn just after the rest, which doesn't wait for it. */
const OutOfSight = ({children}) => useDeferredValue(true, false) && children;

export default OutOfSight;
