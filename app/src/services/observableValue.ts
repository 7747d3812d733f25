/** A value that lives outside React, in the shape that `useSyncExternalStore` reads. */
export function createObservableValue<Value>(initialValue: Value) {
    const listeners = new Set<() => void>();
    let value = initialValue;

    return {
        getValue: () => value,
        setValue: (nextValue: Value) => {
            value = nextValue;
            for (const listener of listeners) listener();
        },
        subscribe: (listener: () => void): (() => void) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
