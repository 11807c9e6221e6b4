import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api/apiError';
import { describeRequestError } from '../useRequestErrorMessage';
import { useShowSnackbar } from '../useSnackbar';

/** Returns a function that reports a failed action, such as a follow, in a snackbar. */
export function useShowActionError(): (error: unknown) => void {
  const { t } = useTranslation();
  const showSnackbar = useShowSnackbar();
  return (error) =>
    showSnackbar({
      icon: 'alert-circle-outline',
      message: hasErrorCode(error, 'not_found')
        ? t('social.unavailable')
        : describeRequestError(t, error),
    });
}
