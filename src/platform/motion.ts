import type { MotionSample } from '../analysis/samples';
import type { Unsubscribe } from './subscription';

export interface MotionService {
  subscribe(listener: (sample: MotionSample) => void): Unsubscribe;
}
