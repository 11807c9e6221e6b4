import type { MotionSample } from '../../src/analysis/samples';
import type { MotionService } from '../../src/platform/motion';
import type { Unsubscribe } from '../../src/platform/subscription';

export class FakeMotionService implements MotionService {
  private readonly listeners = new Set<(sample: MotionSample) => void>();

  subscribe(listener: (sample: MotionSample) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getListenerCount(): number {
    return this.listeners.size;
  }

  deliverSample(sample: MotionSample): void {
    this.listeners.forEach((listener) => listener(sample));
  }

  /** Silences the current subscriptions, as Android does when the activity pauses. */
  dropSubscriptions(): void {
    this.listeners.clear();
  }
}
