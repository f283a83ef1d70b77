export class Emitter<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  subscribe = (listener: (event: Event) => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }
}

/** A value that services update and components read through `useObservable`. */
export class Observable<Value> extends Emitter<Value> {
  constructor(private value: Value) {
    super();
  }

  get = (): Value => this.value;

  set(value: Value): void {
    if (value === this.value) return;
    this.value = value;
    this.emit(value);
  }
}
