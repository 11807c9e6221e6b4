import { randomUUID } from 'node:crypto';

import type { Handlers } from '../handlerTypes';
import { requireValue } from '../HttpError';

const DAY_MS = 86_400_000;
const DAY_COUNTS_BY_PRODUCT: Record<string, number | undefined> = {
  'legato.pro.monthly': 30,
  'legato.pro.annual': 365,
};

/** Accepts the receipts of the fake billing service: `fake:<product id>:<text>`. */
export const subscriptionHandlers = {
  submitReceipt({ state, body }) {
    const id = randomUUID();
    state.receipts.set(id, body.receipt);
    return { id, status: 'pending', refusalReason: null };
  },

  getReceipt({ state, user, path: { id } }) {
    const [prefix, productId] = requireValue(state.receipts.get(id)).split(':');
    if (state.isStoreSlow) return { id, status: 'pending', refusalReason: null };

    const dayCount = DAY_COUNTS_BY_PRODUCT[productId];
    if (prefix !== 'fake' || !dayCount) return { id, status: 'refused', refusalReason: 'invalid' };
    user.me.tier = 'pro';
    user.me.proProductId = productId;
    user.me.proExpiresAt = new Date(state.getTimeMs() + dayCount * DAY_MS).toISOString();
    user.me.isTrialAvailable = false;
    return { id, status: 'verified', refusalReason: null };
  },
} satisfies Partial<Handlers>;
