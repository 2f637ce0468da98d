import type { DeviceClock } from '../frontend/src/platform/clock';

interface Timer {
  dueMs: number;
  callback: () => void;
}

/** A clock that moves only when told to. It serves as the server's clock and as a device's. */
export class FakeClock implements DeviceClock {
  timezone: string;
  is24Hour = true;
  private nowMs: number;
  private readonly timers = new Set<Timer>();

  constructor(now: string, timezone: string) {
    this.nowMs = Date.parse(now);
    this.timezone = timezone;
  }

  getNow(): Date {
    return new Date(this.nowMs);
  }

  getTimezone(): string {
    return this.timezone;
  }

  uses24HourClock(): boolean {
    return this.is24Hour;
  }

  setTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Moves to the first timer due by `endMs` and runs it. Without one, moves to `endMs` and returns false. */
  runNextTimer(endMs: number): boolean {
    const [timer] = [...this.timers]
      .filter(({ dueMs }) => dueMs <= endMs)
      .sort((a, b) => a.dueMs - b.dueMs);
    this.nowMs = timer?.dueMs ?? endMs;
    if (timer === undefined) {
      return false;
    }
    this.timers.delete(timer);
    timer.callback();
    return true;
  }

  advanceTo(timestamp: string): void {
    while (this.runNextTimer(Date.parse(timestamp))) {
      // Each iteration runs one timer.
    }
  }

  advanceBy(durationMs: number): void {
    this.advanceTo(new Date(this.nowMs + durationMs).toISOString());
  }
}
