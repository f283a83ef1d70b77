import type { NativeTouchEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

type Touch = Pick<NativeTouchEvent, 'timestamp' | 'pageX' | 'pageY'>;

/** Returns a function that records a touch and reports whether it repeats the last accepted one. */
export function createDoubleTapDetector(): (touch: Touch) => boolean {
  let previous: Touch | undefined;
  return ({ timestamp, pageX, pageY }) => {
    const isSecondTap =
      previous !== undefined &&
      timestamp - previous.timestamp < DOUBLE_TAP_INTERVAL_MS &&
      Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < DOUBLE_TAP_RADIUS;
    if (!isSecondTap) previous = { timestamp, pageX, pageY };
    return isSecondTap;
  };
}
