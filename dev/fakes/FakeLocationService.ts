import type { LocationFix } from '../../src/analysis/samples';
import type { Clock } from '../../src/platform/clock';
import type { LocationAccess, LocationService } from '../../src/platform/location';
import type { Unsubscribe } from '../../src/platform/subscription';
import { ObservableValue } from './ObservableValue';

export type Permission = LocationAccess['permission'];

/** The system's side of location, which outlives the app's process. */
export interface FakeLocationState {
  permission: Permission;
  /** What the user chooses in the system's permission dialog. */
  dialogAnswer: Permission;
  hasBackgroundPermission: boolean;
  areServicesEnabled: boolean;
  hasSignal: boolean;
  isTaskRegistered: boolean;
}

export const GRANTED_LOCATION_STATE: FakeLocationState = {
  permission: 'precise',
  dialogAnswer: 'precise',
  hasBackgroundPermission: true,
  areServicesEnabled: true,
  hasSignal: true,
  isTaskRegistered: false,
};

const PARKED_FIX = { lat: 47.55, lon: 11.3, altM: 800, speedMs: 0, headingDeg: null, accuracyM: 5 };

export class FakeLocationService implements LocationService {
  readonly state: ObservableValue<FakeLocationState>;
  startCount = 0;

  constructor(
    state: FakeLocationState,
    private readonly clock: Clock,
    private readonly handleBatch: (fixes: LocationFix[]) => Promise<void>,
  ) {
    this.state = new ObservableValue(state);
  }

  getState(): FakeLocationState {
    return this.state.getValue();
  }

  updateState(changes: Partial<FakeLocationState>): void {
    this.state.setValue({ ...this.getState(), ...changes });
  }

  /** Delivers one batch to the location task, if a phone would. */
  async deliverFixes(fixes: LocationFix[]): Promise<void> {
    if (this.getState().isTaskRegistered && this.canReceiveFixes()) await this.handleBatch(fixes);
  }

  async getAccess(): Promise<LocationAccess> {
    const { permission, hasBackgroundPermission, areServicesEnabled } = this.getState();
    const canAskAgain = permission === 'undetermined';
    return { permission, canAskAgain, hasBackgroundPermission, areServicesEnabled };
  }

  requestForegroundPermission(): Promise<LocationAccess> {
    const { permission, dialogAnswer } = this.getState();
    if (permission === 'undetermined') this.updateState({ permission: dialogAnswer });
    return this.getAccess();
  }

  requestBackgroundPermission(): Promise<LocationAccess> {
    this.updateState({ hasBackgroundPermission: this.getState().permission === 'precise' });
    return this.getAccess();
  }

  async startUpdates(): Promise<void> {
    const { permission } = this.getState();
    if (permission === 'denied' || permission === 'undetermined') {
      throw new Error(`Cannot start location updates with permission ${permission}`);
    }
    this.startCount += 1;
    this.updateState({ isTaskRegistered: true });
  }

  async stopUpdates(): Promise<void> {
    this.updateState({ isTaskRegistered: false });
  }

  watchPosition(listener: (fix: LocationFix) => void): Unsubscribe {
    const reportPosition = () => {
      if (this.canReceiveFixes()) listener({ ...PARKED_FIX, t: this.clock.getTimeMs() });
    };
    reportPosition();
    const timer = setInterval(reportPosition, 1000);
    const unsubscribe = this.state.subscribe(reportPosition);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }

  private canReceiveFixes(): boolean {
    const { permission, areServicesEnabled, hasSignal } = this.getState();
    return permission === 'precise' && areServicesEnabled && hasSignal;
  }
}
