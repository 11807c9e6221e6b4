import type { UnsavedRecording } from '../../models/recording';
import type { RecordingFailure } from './recordingFailure';

/**
 * loading → idle → starting → recording → stopping → stopped → processing → idle.
 * From `stopped`, Keep recording goes through `resuming`, and Discard through `discarding`.
 * A failed step returns to the phase that it started from.
 */
export type RecordingPhase =
  | 'loading'
  | 'idle'
  | 'starting'
  | 'recording'
  | 'stopping'
  | 'stopped'
  | 'resuming'
  | 'processing'
  | 'discarding';

export interface RecordingState {
  phase: RecordingPhase;
  recording: UnsavedRecording | null;
  /** True when `recording` was left unsaved by an earlier process. */
  isRecovered: boolean;
  /** From 0 to 1 during `processing`. */
  progress: number;
  /** The last step's failure, until the next step begins. */
  failure: { phase: RecordingPhase; reason: RecordingFailure } | null;
  /** Set when the last recording ended as a drive. */
  savedDriveId: string | null;
}

export const IDLE_STATE: RecordingState = {
  phase: 'idle',
  recording: null,
  isRecovered: false,
  progress: 0,
  failure: null,
  savedDriveId: null,
};
