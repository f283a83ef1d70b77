/** Returns a scene's `open` function, which taps the named buttons in order. */
export function createTapSequence(...buttonNames) {
  return async app => {
    for (const name of buttonNames) await app.tap(name);
  };
}
