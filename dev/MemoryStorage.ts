import type { KeyValueStorage } from '../src/services/KeyValueStorage';

/** An in-memory `KeyValueStorage` whose reads and writes can be told to throw, key by key. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  unreadableKeys: string[] = [];
  unwritableKeys: string[] = [];

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.includes(key)) throw new Error(`Simulated read failure: key=${key}`);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable(key);
    this.values.delete(key);
  }

  private assertWritable(key: string): void {
    if (this.unwritableKeys.includes(key)) throw new Error(`Simulated write failure: key=${key}`);
  }
}
