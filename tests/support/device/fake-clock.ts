import type { Clock } from '@standfast/domain';

/** A phone's clock: it advances with `referenceClock`, and is wrong by `offsetMs`. */
export class FakeDeviceClock implements Clock {
  offsetMs = 0;

  constructor(private readonly referenceClock: Clock) {}

  now = (): Date =>
    new Date(this.referenceClock.now().getTime() + this.offsetMs);
}
