import type { KeyValueStore } from '../../src/services/KeyValueStore';

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** The key of each successful setItem and removeItem call, in order. */
  readonly writtenKeys: string[] = [];
  /** `key` is undefined for getAllKeys. */
  shouldFailRead: (key?: string) => boolean = () => false;
  shouldFailWrite: (key: string) => boolean = () => false;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async getAllKeys(): Promise<string[]> {
    this.checkRead();
    return [...this.values.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    this.checkRead(key);
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.recordWrite(key);
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.recordWrite(key);
    this.values.delete(key);
  }

  private checkRead(key?: string): void {
    if (this.shouldFailRead(key)) {
      throw new Error(`Injected read failure for key "${key}"`);
    }
  }

  private recordWrite(key: string): void {
    if (this.shouldFailWrite(key)) {
      throw new Error(`Injected write failure for key "${key}"`);
    }
    this.writtenKeys.push(key);
  }
}
