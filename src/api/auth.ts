import { createHttpClient, type HttpClient } from './client';
import type { RequestSender } from './requestSender';
import type { Schemas } from './types';

export type Tokens = Schemas['TokenPair'];

/** Signing out must not wait long for a server that does not answer. */
const SIGN_OUT_TIMEOUT_MS = 3_000;

export function requestSignInCode(http: HttpClient, email: string): Promise<Schemas['Challenge']> {
  return http.post('/v1/auth/code', { body: { email } });
}

export function signInWithCode(
  http: HttpClient,
  challengeId: string,
  code: string,
): Promise<Schemas['SignInResult']> {
  return http.post('/v1/auth/sign-in', { body: { challengeId, code } });
}

export function refreshTokens(sendRequest: RequestSender, refreshToken: string): Promise<Tokens> {
  return createHttpClient(sendRequest).post('/v1/auth/refresh', { body: { refreshToken } });
}

export function revokeSession(api: HttpClient): Promise<void> {
  return api.post('/v1/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS });
}
