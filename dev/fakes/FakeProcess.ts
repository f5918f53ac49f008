import type {Clock, Unsubscribe} from '../../app/services/platform/device';
import type {DeviceState, DeviceStore} from './deviceState';
import type {FakeDisk, Operation} from './disk/FakeDisk';

/** One launch of the app. After `kill`, no operation settles, and no timer or listener runs. */
export class FakeProcess {
  readonly disk: FakeDisk;
  readonly device: DeviceStore;
  /** The system's clock; the app's own timers also wait for the foreground. */
  readonly clock: Clock;
  readonly whenKilled: Promise<void>;
  isAlive = true;
  private readonly cleanups = new Set<() => void>();

  constructor(disk: FakeDisk, device: DeviceStore, clock: Clock) {
    this.disk = disk;
    this.device = device;
    this.clock = clock;
    this.whenKilled = new Promise(resolve => this.addCleanup(resolve));
  }

  kill(): void {
    this.isAlive = false;
    this.cleanups.forEach(cleanup => cleanup());
    this.cleanups.clear();
  }

  /** Calls `cleanup` when the process is killed or the result is called. */
  addCleanup(cleanup: () => void): Unsubscribe {
    if (this.isAlive) {
      this.cleanups.add(cleanup);
    } else {
      cleanup();
    }
    return () => {
      if (this.cleanups.delete(cleanup)) {
        cleanup();
      }
    };
  }

  watchDevice(
    keys: Array<keyof DeviceState>,
    listener: () => void,
  ): Unsubscribe {
    return this.addCleanup(this.device.subscribe(listener, keys));
  }

  startTimer(callback: () => void, delayMs: number): Unsubscribe {
    const cancelTimer = this.addCleanup(
      this.clock.startTimer(() => {
        cancelTimer();
        callback();
      }, delayMs),
    );
    return cancelTimer;
  }

  /** Never resolves once the process is killed. */
  async suspendIfKilled(): Promise<void> {
    if (!this.isAlive) {
      await new Promise(() => {});
    }
  }

  /**
   * Calls `perform` asynchronously, subject to the disk's fault injector. A
   * `kill` fault calls `tear` instead, which applies part of the operation.
   */
  async runOperation<Result>(
    operation: Operation,
    perform: () => Result | Promise<Result>,
    tear?: () => void,
  ): Promise<Result> {
    await Promise.resolve();
    const fault = this.isAlive ? this.disk.injectFault?.(operation) : undefined;
    if (fault === 'fail') {
      throw new Error(`EIO: ${operation.name} failed for ${operation.target}`);
    }
    if (fault === 'kill') {
      tear?.();
      this.kill();
    }
    try {
      return this.isAlive ? await perform() : await new Promise(() => {});
    } finally {
      await this.suspendIfKilled();
    }
  }
}
