import type { Audience } from './drive';

/** A drive between Start and Save. Its id becomes the id of the drive. */
export interface UnsavedRecording {
  id: string;
  accountId: string;
  carId: string | null;
  /** Null until the user confirms the save sheet. */
  audience: Audience | null;
  /** IANA name. */
  timeZone: string;
  startedAtMs: number;
  /** Null while samples are being collected. */
  stoppedAtMs: number | null;
}
