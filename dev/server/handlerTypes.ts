import type { RequestBody, ResponseBody } from '../../src/api/operationTypes';
import type { operations } from '../../src/api/schema.generated';
import type { ServerState, StoredUser } from './state';

export type OperationId = keyof operations;
type PublicOperationId = 'requestCode' | 'signIn' | 'refreshSession' | 'getImage' | 'getThumbnail';

/** A response that is not JSON. */
export class FileResponse {
  constructor(
    readonly path: string,
    readonly mimeType: string,
  ) {}
}

export interface HandlerContext {
  state: ServerState;
  user: StoredUser | null;
  accessToken: string;
  /** The parts of a multipart request. */
  upload: { kind: string; bytes: Buffer } | null;
}

interface HandlerRequest<Id extends OperationId> extends HandlerContext {
  /** The caller. */
  user: Id extends PublicOperationId ? null : StoredUser;
  path: NonNullable<operations[Id]['parameters']['path']>;
  query: NonNullable<operations[Id]['parameters']['query']>;
  body: RequestBody<operations[Id]>;
}

/** A missing operation fails the type check. */
export type Handlers = {
  [Id in OperationId]: (request: HandlerRequest<Id>) => ResponseBody<operations[Id]> | FileResponse;
};
