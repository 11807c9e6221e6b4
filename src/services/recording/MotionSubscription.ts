import type { MotionSample } from '../../analysis/samples';
import type { DeviceServices } from '../../platform/deviceServices';
import type { Unsubscribe } from '../../platform/subscription';

const MAX_SAMPLE_AGE_MS = 2000;

/** Android unregisters the sensors when the activity pauses; a new subscription restarts them. */
export class MotionSubscription {
  private unsubscribeFromMotion: Unsubscribe;
  private readonly unsubscribeFromLifecycle: Unsubscribe;
  private lastActivityAtMs = 0;

  constructor(
    private readonly device: Pick<DeviceServices, 'clock' | 'lifecycle' | 'motion'>,
    private readonly listener: (sample: MotionSample) => void,
  ) {
    this.unsubscribeFromMotion = this.subscribe();
    this.unsubscribeFromLifecycle = device.lifecycle.subscribe(() => this.resubscribe());
  }

  /** The lifecycle event can arrive before the native pause, so the location task checks too. */
  resubscribeIfStale(): void {
    const sampleAgeMs = this.device.clock.getTimeMs() - this.lastActivityAtMs;
    if (sampleAgeMs > MAX_SAMPLE_AGE_MS) this.resubscribe();
  }

  close(): void {
    this.unsubscribeFromLifecycle();
    this.unsubscribeFromMotion();
  }

  private resubscribe(): void {
    this.unsubscribeFromMotion();
    this.unsubscribeFromMotion = this.subscribe();
  }

  private subscribe(): Unsubscribe {
    this.lastActivityAtMs = this.device.clock.getTimeMs();
    return this.device.motion.subscribe((sample) => {
      this.lastActivityAtMs = sample.t;
      this.listener(sample);
    });
  }
}
