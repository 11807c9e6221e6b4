import type { Unsubscribe } from '../../src/platform/subscription';

/** A value whose listeners are called on each change. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  getValue = (): Value => this.value;

  setValue(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    [...this.listeners].forEach((listener) => listener(value));
  }

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
