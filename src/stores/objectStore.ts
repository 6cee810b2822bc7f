import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoredValues } from '~/db/keys';
import type { TypedStorage } from '~/db/storage';

/** One stored object. A field that the stored value lacks has its default. */
export class ObjectStore<Key extends 'settings' | 'syncState'> {
  readonly state: StoreApi<StoredValues[Key]>;

  constructor(
    private readonly storage: TypedStorage,
    private readonly key: Key,
    defaults: StoredValues[Key],
  ) {
    this.state = createStore(() => defaults);
  }

  async loadValue(): Promise<void> {
    const storedValue = await this.storage.readValue(this.key);
    if (storedValue) this.state.setState(storedValue);
  }

  /** Writes only when `changes` differ from the current value. */
  async updateValue(changes: Partial<StoredValues[Key]>): Promise<void> {
    const value = { ...this.state.getState(), ...changes };
    if (JSON.stringify(value) === JSON.stringify(this.state.getState())) return;
    await this.storage.writeValue(this.key, value);
    this.state.setState(value);
  }
}
