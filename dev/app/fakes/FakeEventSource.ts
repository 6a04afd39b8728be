/** Stands in for an adapter that reports changes, such as `Network` and `Lifecycle`. */
export class FakeEventSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** A `value` other than undefined is reported to each new listener. */
  constructor(public value?: Value) {}

  subscribe(listener: (value: Value) => void): () => void {
    this.listeners.add(listener);
    if (this.value !== undefined) listener(this.value);
    return () => this.listeners.delete(listener);
  }

  setValue(value: Value): void {
    this.value = value;
    this.listeners.forEach((listener) => listener(value));
  }
}
