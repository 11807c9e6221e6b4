export interface Clock {
  /** Epoch milliseconds. */
  getTimeMs(): number;
  /** IANA name, such as Europe/Berlin. */
  getTimeZone(): string;
}
