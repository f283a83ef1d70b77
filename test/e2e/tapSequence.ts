/** Each step is a button name, or a function that takes the driver. */
export function createTapSequence(...steps) {
  return async app => {
    for (const step of steps) await (typeof step === 'function' ? step(app) : app.tap(step));
  };
}
