import {useEffect, useRef} from 'react';

// Long enough for the rows that grew or shrank to be measured.
const SETTLE_MS = 100;

const fitsUnderPrevious = (list, index) => {
  const heightOf = at => list.getLayout(at)?.height ?? 0;
  return (
    index > 0 &&
    heightOf(index - 1) + heightOf(index) <= list.getWindowSize().height
  );
};

/** Gives the list's ref. The active row is kept second from the top, or first if it needs the room. */
export const useFollowTurn = ({activeIndex: active, lastAttack}) => {
  const ref = useRef(null);
  const hasAttack = lastAttack !== null;

  useEffect(() => {
    const timer = setTimeout(() => {
      const index = fitsUnderPrevious(ref.current, active)
        ? active - 1
        : active;
      ref.current.scrollToIndex({index, animated: true});
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [active, hasAttack]);

  return ref;
};
