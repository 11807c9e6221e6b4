import type { ApiClient } from './client';
import type { Schemas } from './types';

export type ReceiptVerification = Schemas['ReceiptVerification'];
export type RefusalReason = Schemas['RefusalReason'];

export function submitReceipt(
  api: ApiClient,
  body: Schemas['ReceiptSubmission'],
): Promise<ReceiptVerification> {
  return api.post('/v1/subscription/receipts', { body });
}

export function getReceipt(api: ApiClient, id: string): Promise<ReceiptVerification> {
  return api.get('/v1/subscription/receipts/{id}', { path: { id } });
}
