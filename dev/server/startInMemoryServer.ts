import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Me } from '../../src/api/types';
import { listenOnPort } from '../listen';
import { createExpressApp } from './createExpressApp';
import { FaultInjector, type ReceivedRequest } from './faults';
import type { OperationId } from './handlerTypes';
import { requireValue } from './HttpError';
import { attachSocketEndpoint, type ScriptedEvent, type SocketEndpoint } from './social/socketEndpoint';
import { addUser, createServerState, type ServerState, type StoredUser } from './state';

interface ServerOptions {
  host?: string;
  port?: number;
  getTimeMs?(): number;
  onCode?(email: string, code: string): void;
  socketScript?: readonly ScriptedEvent[];
}

export interface InMemoryServer extends Pick<FaultInjector, 'failRequests' | 'holdRequests'> {
  url: string;
  state: ServerState;
  sockets: SocketEndpoint;
  /** The requests received so far, of one operation or of all, oldest first. */
  listRequests(operationId?: OperationId): ReceivedRequest[];
  /** Adds an account that has finished onboarding. Its default address is nickname@example.com. */
  addUser(overrides?: Partial<Me>): StoredUser;
  /** The newest code that was mailed to the address. */
  getMailedCode(email: string): string;
  expireAccessTokens(): void;
  revokeSessions(): void;
  close(): Promise<void>;
}

/** Serves the API from memory. It stores and returns, and has no visibility or billing rules. */
export async function startInMemoryServer(options: ServerOptions = {}): Promise<InMemoryServer> {
  const codesByEmail = new Map<string, string>();
  const requests: ReceivedRequest[] = [];
  const faults = new FaultInjector();
  const state = createServerState({
    mediaDirectory: mkdtempSync(join(tmpdir(), 'legato-media-')),
    getTimeMs: options.getTimeMs ?? Date.now,
    mailCode(email, code) {
      codesByEmail.set(email, code);
      options.onCode?.(email, code);
    },
  });
  const app = createExpressApp({ state, faults, onRequest: (request) => requests.push(request) });
  // An idle connection that the server closes can fail a client's next request.
  const httpServer = createServer({ keepAliveTimeout: 0 }, app);
  const sockets = attachSocketEndpoint(httpServer, state, options.socketScript);
  const port = await listenOnPort(httpServer, options.port, options.host);

  return {
    url: `http://127.0.0.1:${port}`,
    state,
    sockets,
    failRequests: faults.failRequests,
    holdRequests: faults.holdRequests,
    getMailedCode: (email) => requireValue(codesByEmail.get(email)),

    listRequests: (operationId) =>
      requests.filter((request) => !operationId || request.operationId === operationId),

    addUser(overrides = {}) {
      const { nickname = `driver_${state.users.size + 1}` } = overrides;
      const email = `${nickname ?? state.users.size}@example.com`.toLowerCase();
      return addUser(state, { nickname, email, onboardingCompleted: true, ...overrides });
    },

    expireAccessTokens: () => state.sessions.forEach((session) => (session.accessToken = null)),
    revokeSessions: () => void state.sessions.splice(0),

    async close() {
      sockets.close();
      const closed = new Promise((resolve) => httpServer.close(resolve));
      httpServer.closeAllConnections();
      await closed;
      rmSync(state.mediaDirectory, { recursive: true, force: true });
    },
  };
}
