import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAffectingAllRequests, isRefusal } from '../../api/apiError';
import { createSerialQueue } from '../../utils/createSerialQueue';
import type { AccountScope } from '../account/accountScope';
import { createBackgroundTask } from '../account/backgroundTask';

export interface OutboxEntry<Payload> {
  id: string;
  payload: Payload;
  /** The sending order within the queue. */
  sequence: number;
  /** Set by a refusal. Such an entry is sent again only by `retry`. */
  errorCode: string | null;
  /** Set by any failure. Without an `errorCode`, the entry is retried with backoff. */
  hasFailedAttempt: boolean;
}

export interface OutboxQueueOptions<Payload> {
  /** Part of the storage key, so it must not change between releases. */
  kind: string;
  /** Must be idempotent: a lost response or a restart repeats it. */
  send(payload: Payload, id: string): Promise<void>;
  /** A transient failure also delays later entries with the same key, to keep their order. */
  getOrderKey?(payload: Payload): string;
}

export interface OutboxQueue<Payload> {
  /** The entries in sending order. */
  store: StoreApi<{ entries: OutboxEntry<Payload>[] }>;
  listEntries(): Promise<OutboxEntry<Payload>[]>;
  /** Resolves once the entry is stored. It replaces an entry with the same `id`. */
  enqueue(id: string, payload: Payload): Promise<void>;
  retry(id: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Resolves after a sending pass, whether or not it succeeded. */
  flush(): Promise<void>;
}

export function createOutboxQueue<Payload>(
  scope: AccountScope,
  { kind, send, getOrderKey }: OutboxQueueOptions<Payload>,
): OutboxQueue<Payload> {
  type Entry = OutboxEntry<Payload>;
  const { storage } = scope;
  const keyPrefix = `outbox/${kind}/`;
  const store = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  const enqueueJob = createSerialQueue();
  let isLoaded = false;
  let lastSequence = 0;

  const findEntry = (id: string): Entry | undefined =>
    store.getState().entries.find((entry) => entry.id === id);

  function publishEntries(entries: Entry[]): void {
    store.setState({ entries: entries.sort((first, second) => first.sequence - second.sequence) });
  }

  async function loadEntries(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const values = await Promise.all(keys.map((key) => storage.getItem(key)));
    publishEntries(values.flatMap((json) => (json === null ? [] : [JSON.parse(json)])));
    lastSequence = store.getState().entries.at(-1)?.sequence ?? 0;
    isLoaded = true;
  }

  function runExclusively<Result>(job: () => Promise<Result>): Promise<Result> {
    return enqueueJob(async () => {
      if (!isLoaded) await loadEntries();
      return job();
    });
  }

  async function writeEntry(id: string, entry: Entry | null): Promise<void> {
    if (entry) await storage.setItem(keyPrefix + id, JSON.stringify(entry));
    else await storage.removeItem(keyPrefix + id);
    const otherEntries = store.getState().entries.filter((other) => other.id !== id);
    publishEntries(entry ? [...otherEntries, entry] : otherEntries);
  }

  /** Leaves an entry that was replaced or removed while its request was in flight. */
  function settleEntry(sentEntry: Entry, outcome: Entry | null): Promise<void> {
    return runExclusively(async () => {
      if (findEntry(sentEntry.id)?.sequence !== sentEntry.sequence) return;
      await writeEntry(sentEntry.id, outcome);
    });
  }

  async function sendEntry(entry: Entry): Promise<void> {
    try {
      await send(entry.payload, entry.id);
      await settleEntry(entry, null);
    } catch (error) {
      const errorCode = isRefusal(error) ? error.code : null;
      await settleEntry(entry, { ...entry, errorCode, hasFailedAttempt: true });
      if (errorCode === null) throw error;
    }
  }

  const listEntries = (): Promise<Entry[]> => runExclusively(async () => store.getState().entries);

  const flush = createBackgroundTask(scope, async () => {
    const failuresByOrderKey = new Map<string, unknown>();
    for (const { id, sequence } of await listEntries()) {
      const entry = findEntry(id);
      if (entry?.sequence !== sequence || entry.errorCode !== null) continue;
      const orderKey = getOrderKey?.(entry.payload) ?? id;
      if (failuresByOrderKey.has(orderKey)) continue;
      await sendEntry(entry).catch((error: unknown) => {
        if (isAffectingAllRequests(error)) throw error;
        failuresByOrderKey.set(orderKey, error);
      });
    }
    if (failuresByOrderKey.size > 0) throw [...failuresByOrderKey.values()][0];
  });

  // Offline there is no pass to load the entries, and screens still show them.
  void listEntries().then(flush, flush);

  return {
    store,
    listEntries,
    flush,

    async enqueue(id, payload) {
      await runExclusively(() => {
        lastSequence += 1;
        const sequence = lastSequence;
        return writeEntry(id, { id, payload, sequence, errorCode: null, hasFailedAttempt: false });
      });
      void flush();
    },

    async retry(id) {
      await runExclusively(async () => {
        const entry = findEntry(id);
        if (entry) await writeEntry(id, { ...entry, errorCode: null, hasFailedAttempt: false });
      });
      void flush();
    },

    remove: (id) => runExclusively(() => writeEntry(id, null)),
  };
}
