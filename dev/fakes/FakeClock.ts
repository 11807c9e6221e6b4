import type { Clock } from '../../src/platform/clock';

/** Follows the system clock at an adjustable offset, or stands still when given `frozenTimeMs`. */
export class FakeClock implements Clock {
  offsetMs = 0;

  constructor(
    public timeZone: string,
    private readonly frozenTimeMs?: number,
  ) {}

  getTimeMs(): number {
    return (this.frozenTimeMs ?? Date.now()) + this.offsetMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTimeMs(timeMs: number): void {
    this.offsetMs = timeMs - (this.frozenTimeMs ?? Date.now());
  }

  advanceTimeMs(durationMs: number): void {
    this.offsetMs += durationMs;
  }
}
