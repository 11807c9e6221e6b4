import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/createAppServices';
import { createQueryClient } from './createQueryClient';
import { isLocalQuery, refetchChangedQueries } from './useLocalQuery';
import { AccountServicesContext, AppServicesContext } from './useServices';

type Props = PropsWithChildren<{ services: AppServices }>;

function QueryProvider({ services, children }: Props): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const { database, device } = services;
    function refetchServerQueries(isAvailable: boolean): void {
      if (!isAvailable || !device.network.isOnline()) return;
      void queryClient.refetchQueries(
        { type: 'active', stale: true, predicate: (query) => !isLocalQuery(query) },
        { cancelRefetch: false },
      );
    }
    const unsubscribers = [
      database.subscribe(({ topics }) => refetchChangedQueries(queryClient, topics)),
      device.network.subscribe(refetchServerQueries),
      device.lifecycle.subscribe(refetchServerQueries),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient, services]);

  // Unmounting observers start garbage collection timers, so the cache is cleared after them.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** The children remount with an empty query cache whenever the account changes. */
export function ServicesProvider({ services, children }: Props): ReactElement {
  const account = useStore(services.session.store, (state) => state.account);

  return (
    <AppServicesContext value={services}>
      <AccountServicesContext value={account}>
        <QueryProvider key={account?.accountId} services={services}>
          {children}
        </QueryProvider>
      </AccountServicesContext>
    </AppServicesContext>
  );
}
