import type { KeepAwake } from '../../../src/ports/keepAwake';

export const keepAwake: KeepAwake = {
  acquire() {
    // A hidden or headless page is refused the lock.
    const lock = navigator.wakeLock.request('screen').catch(() => undefined);
    return () => {
      lock.then(sentinel => sentinel?.release());
    };
  },
};
