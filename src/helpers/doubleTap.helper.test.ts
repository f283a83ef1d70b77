import { createDoubleTapDetector } from './doubleTap.helper';

const FIRST_TOUCH = { timestamp: 1000, pageX: 100, pageY: 100 };

test.each([
  [{ timestamp: 1200, pageX: 105, pageY: 95 }, true],
  [{ timestamp: 1400, pageX: 100, pageY: 100 }, false],
  [{ timestamp: 1200, pageX: 100, pageY: 156 }, false],
])('a following touch at %j is a second tap: %s', (touch, expected) => {
  const detectDoubleTap = createDoubleTapDetector();
  detectDoubleTap(FIRST_TOUCH);
  expect(detectDoubleTap(touch)).toBe(expected);
});

test('an ignored tap does not extend the interval', () => {
  const detectDoubleTap = createDoubleTapDetector();
  const results = [1000, 1300, 1600].map(timestamp =>
    detectDoubleTap({ ...FIRST_TOUCH, timestamp }),
  );
  expect(results).toEqual([false, true, false]);
});
