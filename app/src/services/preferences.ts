import type { InterfaceLanguage } from "@seedhi/core/api/profile";
import type { KeyValueStore } from "./device/secureStore";
import { createObservableValue } from "./observableValue";

const STORAGE_KEY = "preferences";

/** Settings of the device rather than of a user, so they survive sign-out. */
export interface Preferences {
    /** Null follows the phone's language. */
    language: InterfaceLanguage | null;
    theme: "system" | "light" | "dark";
}

export async function loadPreferences(storage: KeyValueStore) {
    const stored = JSON.parse((await storage.getItem(STORAGE_KEY)) ?? "{}") as Partial<Preferences>;
    const { getValue, setValue, subscribe } = createObservableValue<Preferences>({
        language: null,
        theme: "system",
        ...stored,
    });

    return {
        getValue,
        subscribe,
        updatePreferences: (changes: Partial<Preferences>): void => {
            setValue({ ...getValue(), ...changes });
            void storage.setItem(STORAGE_KEY, JSON.stringify(getValue()));
        },
    };
}
