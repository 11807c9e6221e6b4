import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Product } from '../platform/billing';
import type {
  SubscriptionService,
  SubscriptionState,
} from '../services/subscription/subscriptionService';
import { useDevice } from './useDevice';
import { useEntitlements } from './useEntitlements';
import { useMe } from './useMe';
import { useAccountServices } from './useServices';

export function useSubscription(): SubscriptionState & SubscriptionService {
  const { subscription } = useAccountServices();
  useEffect(() => subscription.clearNotice, [subscription]);
  return { ...subscription, ...useStore(subscription.store) };
}

/** The store's products. An account that has had the trial is not offered another. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useDevice();
  const { isTrialAvailable } = useMe();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => (await billing?.getProducts()) ?? [],
    select: (products) =>
      isTrialAvailable ? products : products.map((product) => ({ ...product, trialDayCount: 0 })),
  });
}

export function useCurrentPlan(): Product['period'] | 'free' {
  const { proProductId } = useMe();
  if (!useEntitlements().isPro) return 'free';
  return proProductId === 'legato.pro.annual' ? 'annual' : 'monthly';
}
