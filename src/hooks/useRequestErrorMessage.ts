import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../api/apiError';

/** Describes a failure that any request can have. */
export function describeRequestError(t: TFunction, error: unknown): string {
  if (hasErrorCode(error, 'network_error')) return t('app.requestError.connection');
  if (hasErrorCode(error, 'timeout')) return t('app.requestError.timeout');
  if (hasErrorCode(error, 'rate_limited')) return t('app.requestError.rateLimited');
  return t('app.requestError.unknown');
}

export function useRequestErrorMessage(error: unknown): string | null {
  const { t } = useTranslation();
  return error ? describeRequestError(t, error) : null;
}
