import { interfaceLanguageSchema } from "@seedhi/core/api/profile";
import { useLocales } from "expo-localization";
import { useLayoutEffect, useSyncExternalStore } from "react";
import { Uniwind } from "uniwind";
import { useRuntime } from "./runtime";

export function usePreferences() {
    const { getValue, subscribe, updatePreferences } = useRuntime().preferences;
    const { language, theme } = useSyncExternalStore(subscribe, getValue);
    const [{ languageCode }] = useLocales();
    const systemLanguage = interfaceLanguageSchema.safeParse(languageCode).data;
    return { language: language ?? systemLanguage ?? "en", theme, updatePreferences };
}

/** Keeps i18next and uniwind in step with the preferences. */
export function useAppliedPreferences(): void {
    const { translator } = useRuntime();
    const { language, theme } = usePreferences();
    useLayoutEffect(() => void translator.changeLanguage(language), [translator, language]);
    useLayoutEffect(() => Uniwind.setTheme(theme), [theme]);
}
