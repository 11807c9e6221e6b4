import { createStore, del, entries, promisifyRequest, set, type UseStore } from 'idb-keyval';

/** A map that mirrors its changes to IndexedDB. */
export class PersistentMap<Value> extends Map<string, Value> {
  private store?: UseStore;

  static async load<Value>(name: string): Promise<PersistentMap<Value>> {
    const store = createStore(`legato-${name}`, 'entries');
    const map = new PersistentMap<Value>();
    for (const [key, value] of await entries<string, Value>(store)) map.set(key, value);
    map.store = store;
    return map;
  }

  override set(key: string, value: Value): this {
    if (this.store) void set(key, value, this.store);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    if (this.store) void del(key, this.store);
    return super.delete(key);
  }

  /** IndexedDB runs transactions in order, so this one ends after all earlier writes. */
  async waitForWrites(): Promise<void> {
    await this.store?.('readwrite', (objectStore) => promisifyRequest(objectStore.transaction));
  }
}
