import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import multer from 'multer';

import { authenticate } from './authentication';
import type { FaultInjector, ReceivedRequest } from './faults';
import { handlers } from './handlers';
import { FileResponse, type HandlerContext, type OperationId } from './handlerTypes';
import { HttpError } from './HttpError';
import { readRoutes, type Route } from './routes';
import type { ServerState, StoredUser } from './state';

interface AppOptions {
  state: ServerState;
  faults: FaultInjector;
  onRequest(request: ReceivedRequest): void;
}

type UntypedHandler = (request: HandlerContext & ReceivedRequest) => unknown;

const OPERATIONS_OPEN_TO_SUSPENDED_USERS: readonly OperationId[] = ['getMe', 'deleteAccount', 'signOut'];

function parseRequest(route: Route, { params, query, body }: Request): ReceivedRequest {
  const typedQuery = Object.entries(query).map(([name, value]) => [
    name,
    route.integerParameterNames.includes(name) ? Number(value) : value,
  ]);
  const { operationId } = route;
  return { operationId, path: { ...params }, query: Object.fromEntries(typedQuery), body };
}

function rejectSuspendedUser({ me }: StoredUser, operationId: OperationId): void {
  const isSuspended = me.suspensionReason !== null;
  if (isSuspended && !OPERATIONS_OPEN_TO_SUSPENDED_USERS.includes(operationId)) {
    throw new HttpError(403, 'account_suspended');
  }
}

export function createExpressApp({ state, faults, onRequest }: AppOptions): Express {
  async function handleRequest(route: Route, request: Request, response: Response): Promise<void> {
    const received = parseRequest(route, request);
    onRequest(received);
    const failure = await faults.interceptRequest(received);
    if (failure === 'dropRequest') return void response.destroy();
    if (failure && failure !== 'loseResponse') {
      throw new HttpError(failure.status, failure.code, failure.fields);
    }

    const accessToken = request.headers.authorization?.replace('Bearer ', '') ?? '';
    const user = route.isPublic ? null : authenticate(state, accessToken);
    if (user) rejectSuspendedUser(user, route.operationId);
    const result = (handlers[route.operationId] as unknown as UntypedHandler)({
      ...received,
      state,
      accessToken,
      upload: request.file ? { kind: request.body.kind, bytes: request.file.buffer } : null,
      user,
    });

    if (failure === 'loseResponse') response.destroy();
    else if (result instanceof FileResponse) response.type(result.mimeType).sendFile(result.path);
    else response.status(route.successStatus).json(result);
  }

  const app = express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }))
    .use(express.json({ limit: '4mb' }), multer().single('file'));
  for (const route of readRoutes()) {
    app[route.method](route.pattern, async (request, response) => {
      await handleRequest(route, request, response).catch((error: unknown) => {
        if (!(error instanceof HttpError)) throw error;
        const { status, code, message, fields } = error;
        response.status(status).json({ code, message, fields });
      });
    });
  }
  return app;
}
