import type { KeepAwake } from '../../../src/ports/keepAwake';

export const keepAwake: KeepAwake & { isHeld: boolean } = {
  isHeld: false,
  acquire() {
    keepAwake.isHeld = true;
    // A hidden or headless page is refused the lock.
    const lock = navigator.wakeLock.request('screen').catch(() => undefined);
    return () => {
      keepAwake.isHeld = false;
      lock.then(sentinel => sentinel?.release());
    };
  },
};
