import type { Clock, Timestamp } from '@standfast/domain';

/** Follows real time until it is set or advanced, and is then fixed. */
export class FakeServerClock implements Clock {
  private fixedTimeMs: number | null = null;

  now = (): Date => new Date(this.fixedTimeMs ?? Date.now());

  setTime(time: Date | Timestamp): void {
    this.fixedTimeMs = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.fixedTimeMs = this.now().getTime() + durationMs;
  }

  resumeRealTime(): void {
    this.fixedTimeMs = null;
  }
}
