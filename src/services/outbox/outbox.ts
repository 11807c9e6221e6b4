import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountScope } from '../account/accountScope';
import { createOutboxQueue, type OutboxQueue, type OutboxQueueOptions } from './outboxQueue';

/** Writes that wait in AsyncStorage. Each kind has its own queue, so a photo delays no like. */
export interface Outbox {
  store: StoreApi<{ entryCount: number }>;
  createQueue<Payload>(options: OutboxQueueOptions<Payload>): OutboxQueue<Payload>;
  flush(): Promise<void>;
}

export function createOutbox(scope: AccountScope): Outbox {
  const store = createStore(() => ({ entryCount: 0 }));
  const flushFunctions: (() => Promise<void>)[] = [];

  return {
    store,

    createQueue(options) {
      const queue = createOutboxQueue(scope, options);
      flushFunctions.push(queue.flush);
      queue.store.subscribe(({ entries }, previous) =>
        store.setState(({ entryCount }) => ({
          entryCount: entryCount + entries.length - previous.entries.length,
        })),
      );
      return queue;
    },

    async flush() {
      await Promise.all(flushFunctions.map((flush) => flush()));
    },
  };
}
