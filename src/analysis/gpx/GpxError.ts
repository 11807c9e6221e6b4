export type GpxProblem = 'tooLarge' | 'notXml' | 'notGpx' | 'noTrackPoints' | 'noTimedPoints';

/** A file that cannot be imported. `problem` selects the message that the user sees. */
export class GpxError extends Error {
  constructor(
    readonly problem: GpxProblem,
    message: string,
  ) {
    super(message);
    this.name = 'GpxError';
  }
}
