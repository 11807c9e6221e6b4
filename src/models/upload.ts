/** Whether the server has every local change to a car, drive or road. */
export interface UploadState {
  status: 'uploaded' | 'pending' | 'refused';
  /** The server's error code, when `status` is `refused`. */
  errorCode: string | null;
  /** The refused field, or null when the whole item was refused. */
  fieldName: string | null;
}
