import { ApiError } from '../../api/apiError';
import type { Tokens } from '../../api/auth';
import type { TokenStore } from '../../api/authenticatedClient';
import type { SecureStorage } from '../../platform/storage';

function getKey(accountId: string): string {
  return `tokens.${accountId}`;
}

export function saveTokens(
  secureStorage: SecureStorage,
  accountId: string,
  { accessToken, refreshToken }: Tokens,
): Promise<void> {
  return secureStorage.setItem(getKey(accountId), JSON.stringify({ accessToken, refreshToken }));
}

export function removeTokens(secureStorage: SecureStorage, accountId: string): Promise<void> {
  return secureStorage.removeItem(getKey(accountId));
}

/** Reads the keychain at the first request, so a launch on a locked phone stays signed in. */
export function createTokenStore(secureStorage: SecureStorage, accountId: string): TokenStore {
  let cachedTokens: Tokens | null = null;
  let hasUnsavedTokens = false;

  // The server has already rotated the tokens, so a failed write is repeated at the next read.
  async function persistTokens(tokens: Tokens): Promise<void> {
    hasUnsavedTokens = await saveTokens(secureStorage, accountId, tokens).then(
      () => false,
      () => true,
    );
  }

  return {
    async readTokens() {
      if (cachedTokens) {
        if (hasUnsavedTokens) await persistTokens(cachedTokens);
        return cachedTokens;
      }
      const json = await secureStorage.getItem(getKey(accountId)).catch((error: unknown) => {
        throw new ApiError('credentials_unavailable', `The keychain read failed: ${error}`);
      });
      cachedTokens ??= json === null ? null : JSON.parse(json);
      return cachedTokens;
    },

    async writeTokens(tokens) {
      cachedTokens = tokens;
      await persistTokens(tokens);
    },
  };
}
