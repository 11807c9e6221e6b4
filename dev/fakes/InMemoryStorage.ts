import type { KeyValueStorage } from '../../src/platform/storage';

export class InMemoryStorage implements KeyValueStorage {
  /** While true, every call rejects, as the keychain of a locked iPhone does. */
  isLocked = false;

  constructor(private readonly items: Map<string, string>) {}

  async getItem(key: string): Promise<string | null> {
    return this.getUnlockedItems().get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.getUnlockedItems().set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.getUnlockedItems().delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.getUnlockedItems().keys()];
  }

  private getUnlockedItems(): Map<string, string> {
    if (this.isLocked) throw new Error('The storage is unavailable while the phone is locked');
    return this.items;
  }
}
