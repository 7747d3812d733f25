import DataLoader from "dataloader";

/**
 * Coalesces the reads of one event-loop iteration into one call of `readBatch`. Nothing is cached,
 * so each read sees current data. It resolves to undefined for a key that the map omits.
 */
export function createBatchReader<Value>(
    readBatch: (keys: readonly string[]) => Promise<Map<string, Value>>,
): (key: string) => Promise<Value | undefined> {
    const loader = new DataLoader<string, Value | undefined>(
        async (keys) => {
            const values = await readBatch(keys);
            return keys.map((key) => values.get(key));
        },
        { cache: false, maxBatchSize: 100, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
    );
    return (key) => loader.load(key);
}
