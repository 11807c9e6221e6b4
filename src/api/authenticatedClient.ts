import type { AxiosRequestConfig } from 'axios';

import { ApiError, hasErrorCode } from './apiError';
import { refreshTokens, type Tokens } from './auth';
import { type ApiClient, createHttpClient } from './client';
import type { RequestSender } from './requestSender';

export interface TokenStore {
  /** Rejects with `credentials_unavailable` while the keychain is locked. */
  readTokens(): Promise<Tokens | null>;
  writeTokens(tokens: Tokens): Promise<void>;
}

export type AccountEvent = 'expired' | 'deleted' | 'suspended';

interface ClientOptions {
  sendRequest: RequestSender;
  tokenStore: TokenStore;
  /** Aborts the requests in flight and fails all later ones. */
  signal: AbortSignal;
  onAccountEvent(event: AccountEvent): void;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'account_deleted';
}

export function createAuthenticatedClient(options: ClientOptions): ApiClient {
  const { tokenStore, signal, onAccountEvent } = options;
  const activeRequests = new Set<AbortController>();
  let pendingRefresh: Promise<string> | null = null;

  signal.addEventListener('abort', () => activeRequests.forEach((request) => request.abort()));

  async function sendAbortably<Body>(config: AxiosRequestConfig): Promise<Body> {
    const request = new AbortController();
    const abortRequest = (): void => request.abort();
    if (signal.aborted || config.signal?.aborted) abortRequest();
    config.signal?.addEventListener?.('abort', abortRequest);
    activeRequests.add(request);
    try {
      return await options.sendRequest({ ...config, signal: request.signal });
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) onAccountEvent('deleted');
      if (hasErrorCode(error, 'account_suspended')) onAccountEvent('suspended');
      throw error;
    } finally {
      activeRequests.delete(request);
      config.signal?.removeEventListener?.('abort', abortRequest);
    }
  }

  async function requireTokens(): Promise<Tokens> {
    const tokens = await tokenStore.readTokens();
    if (tokens) return tokens;
    onAccountEvent('expired');
    throw new ApiError('credentials_unavailable', 'The keychain holds no tokens for the account');
  }

  async function rotateTokens(): Promise<string> {
    const { refreshToken } = await requireTokens();
    try {
      const tokens = await refreshTokens(sendAbortably, refreshToken);
      await tokenStore.writeTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isUnauthorized(error)) onAccountEvent('expired');
      throw error;
    }
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= rotateTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  async function getAccessToken(): Promise<string> {
    return (await requireTokens()).accessToken;
  }

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const sendWithToken = (token: string): Promise<Body> =>
      sendAbortably({ ...config, headers: { Authorization: `Bearer ${token}` } });

    const usedToken = await getAccessToken();
    try {
      return await sendWithToken(usedToken);
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
      // A refresh may have finished while this request was in flight.
      const currentToken = await getAccessToken();
      return sendWithToken(currentToken === usedToken ? await refreshAccessToken() : currentToken);
    }
  }

  return { ...createHttpClient(sendRequest), sendRequest, getAccessToken, refreshAccessToken };
}
