import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { deserialize, serialize } from "node:v8";
import type { StandInEnvironment } from "./standIn";

const SAVE_INTERVAL_MS = 5000;

type Stores = Map<string, Map<string, unknown>>;

export function createMemoryStores(stores: Stores = new Map()): StandInEnvironment["openStore"] {
    return <Value>(name: string) => {
        const store = stores.get(name) ?? new Map<string, unknown>();
        stores.set(name, store);
        return store as Map<string, Value>;
    };
}

/** Loads the stores from `filePath`, and saves them periodically and at exit. */
export function createFileStores(filePath: string): StandInEnvironment["openStore"] {
    const stores = (
        existsSync(filePath) ? deserialize(readFileSync(filePath)) : new Map()
    ) as Stores;

    function saveStores(): void {
        mkdirSync(dirname(filePath), { recursive: true });
        writeFileSync(`${filePath}.tmp`, serialize(stores));
        renameSync(`${filePath}.tmp`, filePath);
    }
    setInterval(saveStores, SAVE_INTERVAL_MS).unref();
    process.on("exit", saveStores);
    return createMemoryStores(stores);
}
