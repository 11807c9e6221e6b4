import { ApiError, hasErrorCode } from '../../api/apiError';
import type { ApiClient } from '../../api/client';
import { getReceipt, type RefusalReason, submitReceipt } from '../../api/subscription';
import type { Receipt } from '../../platform/billing';

const POLL_INTERVAL_MS = 700;
const MAX_POLL_COUNT = 15;

/**
 * Resolves to the reason for a refusal, or to null when the receipt is verified. Rejects with a
 * transient error while the server has no answer.
 */
export async function verifyReceipt(
  api: ApiClient,
  receipt: Receipt,
): Promise<RefusalReason | null> {
  let verification;
  try {
    verification = await submitReceipt(api, receipt);
  } catch (error) {
    if (hasErrorCode(error, 'validation_failed')) return 'invalid';
    throw error;
  }
  for (let pollCount = 0; verification.status === 'pending'; pollCount += 1) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new ApiError(
        'timeout',
        `Receipt ${verification.id} is pending after ${pollCount} polls`,
      );
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    verification = await getReceipt(api, verification.id);
  }
  return verification.refusalReason;
}
