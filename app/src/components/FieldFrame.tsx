import { translateCode } from "@seedhi/core/locales/translator";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "./AppText";

export interface FieldFrameProps {
    label?: string;
    hint?: string;
    /** A key under `validation` in a locale file. */
    errorCause?: string;
    /** A translated error, for messages that need values. */
    errorMessage?: string;
}

export default function FieldFrame({
    label,
    hint,
    errorCause,
    errorMessage,
    children,
}: FieldFrameProps & { children: ReactNode }) {
    const { i18n } = useTranslation();
    const error =
        errorCause === undefined ? errorMessage : translateCode(i18n, "validation", errorCause);
    return (
        <View className="gap-2">
            {label !== undefined && <AppText variant="label">{label}</AppText>}
            {children}
            {error !== undefined && (
                <AppText
                    variant="label"
                    weight="regular"
                    tone="negative"
                    role="alert"
                    aria-live="polite"
                >
                    {error}
                </AppText>
            )}
            {error === undefined && hint !== undefined && (
                <AppText variant="meta" tone="muted">
                    {hint}
                </AppText>
            )}
        </View>
    );
}
