export const DOUBLE_TAP_MS = 350;
const THUMB_RADIUS = 16;

let lastTap = null;

/** Two taps with typing between them are no double tap. */
export const forgetLastTap = () => {
  lastTap = null;
};

/**
 * Whether this press is the second half of a double tap, which has landed on
 * another control: one that the first half opened, uncovered or moved there.
 */
export const isStrayTap = (event, control) => {
  const {pageX, pageY} = event?.nativeEvent ?? {};
  // A press from a keyboard or a screen reader has no place.
  if (!pageX && !pageY) {
    return false;
  }
  const at = event.timeStamp;
  const isStray =
    lastTap !== null &&
    lastTap.control !== control &&
    at - lastTap.at < DOUBLE_TAP_MS &&
    Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < THUMB_RADIUS;
  if (!isStray) {
    lastTap = {control, at, pageX, pageY};
  }
  return isStray;
};
