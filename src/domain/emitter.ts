export type Unsubscribe = () => void;

interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  emit(event: Event): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}

/** A value with change notifications, in the shape that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const emitter = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: emitter.subscribe,
    setValue(value) {
      if (!Object.is(value, currentValue)) {
        currentValue = value;
        emitter.emit(value);
      }
    },
  };
}
