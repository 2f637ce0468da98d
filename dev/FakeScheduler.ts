import { MINUTE_MS } from '@duebell/core';

import type { DeviceClock } from '../frontend/src/platform/clock';

/** The OS service that fires entries at their time, whether or not the app is running. */
export class FakeScheduler<Entry> {
  private readonly entryById = new Map<string, Entry>();
  private readonly clock: DeviceClock;
  private readonly getFireMs: (entry: Entry) => number;
  private readonly fireEntry: (entry: Entry) => void;
  private timer: { dueMs: number; cancel(): void } | null = null;

  constructor(
    clock: DeviceClock,
    getFireMs: (entry: Entry) => number,
    fireEntry: (entry: Entry) => void,
  ) {
    this.clock = clock;
    this.getFireMs = getFireMs;
    this.fireEntry = fireEntry;
  }

  listEntries(): Entry[] {
    return [...this.entryById.values()];
  }

  setEntry(id: string, entry: Entry): void {
    this.entryById.set(id, entry);
    this.scheduleCheck(this.getFireMs(entry));
  }

  deleteEntries(ids: string[] = [...this.entryById.keys()]): void {
    ids.forEach(id => this.entryById.delete(id));
  }

  /** Checks at least once a minute, because a timezone change can move a fire time. */
  private scheduleCheck(fireMs: number): void {
    const nowMs = this.clock.getNow().getTime();
    const dueMs = Math.min(fireMs, nowMs + MINUTE_MS);
    if (this.timer === null || dueMs < this.timer.dueMs) {
      this.timer?.cancel();
      this.timer = {
        dueMs,
        cancel: this.clock.setTimer(() => this.fireDueEntries(), dueMs - nowMs),
      };
    }
  }

  fireDueEntries(): void {
    this.timer?.cancel();
    this.timer = null;
    const nowMs = this.clock.getNow().getTime();
    for (const [id, entry] of this.entryById) {
      if (this.getFireMs(entry) <= nowMs) {
        this.entryById.delete(id);
        this.fireEntry(entry);
      }
    }
    if (this.entryById.size > 0) {
      this.scheduleCheck(Math.min(...this.listEntries().map(this.getFireMs)));
    }
  }
}
