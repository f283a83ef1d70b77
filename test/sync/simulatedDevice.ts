import { createStoragePorts } from '../support/memoryPorts';
import { openTestDevice } from '../support/testDevice';

/** One phone with injectable network faults and process kills around the real store and engine. */
export class SimulatedDevice {
  networkMode = 'online';
  writesUntilKill = Infinity;
  isKilled = false;
  delayedRequests = [];
  storagePorts = createStoragePorts();

  constructor(options) {
    this.options = options;
  }

  async restart() {
    await this.activeSync;
    const { remote, clockOffsetMs, timeoutMs } = this.options;
    this.isKilled = false;
    this.writesUntilKill = Infinity;
    this.process = await openTestDevice({
      ports: {
        ...this.storagePorts,
        keyValueStore: {
          ...this.storagePorts.keyValueStore,
          setMany: entries => this.writeUnlessKilled(entries),
        },
      },
      remote: {
        readHeadSeq: () => this.sendRequest(() => remote.readHeadSeq()),
        pullKinds: kinds => this.sendRequest(() => remote.pullKinds(kinds)),
        pullPage: (...args) => this.sendRequest(() => remote.pullPage(...args)),
        pushBatch: (...args) => this.sendPush(() => remote.pushBatch(...args)),
      },
      clock: { now: () => new Date(this.options.getTimeMs() + clockOffsetMs) },
      timeoutMs,
    });
  }

  /** Starts a sync without waiting for it, so that later operations overlap it. */
  startSync() {
    this.activeSync ??= this.process.engine
      .sync()
      .catch(() => undefined)
      .finally(() => (this.activeSync = undefined));
    return this.activeSync;
  }

  /** Delivers the pushes whose callers have already timed out. */
  async flushDelayedRequests() {
    await Promise.allSettled(this.delayedRequests.splice(0).map(request => request()));
  }

  async writeUnlessKilled(entries) {
    if (this.writesUntilKill-- <= 0) this.isKilled = true;
    if (this.isKilled) throw new Error('The process was killed');
    await this.storagePorts.keyValueStore.setMany(entries);
  }

  async sendRequest(request) {
    if (this.isKilled || this.networkMode === 'offline') throw new Error('Network request failed');
    return this.networkMode === 'hanging' ? new Promise(() => {}) : request();
  }

  async sendPush(request) {
    if (this.networkMode === 'delayedPush') {
      this.delayedRequests.push(request);
      this.networkMode = 'online';
      return new Promise(() => {});
    }
    const result = await this.sendRequest(request);
    if (this.networkMode === 'lostReply') throw new Error('The reply was lost');
    return result;
  }
}
