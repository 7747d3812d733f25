import { ApiError } from "@seedhi/core/api/errors";
import { translateCode } from "@seedhi/core/locales/translator";
import { useTranslation } from "react-i18next";
import { NetworkError } from "./networkError";

export function useErrorMessage(error: unknown): string {
    const { i18n } = useTranslation();
    if (!(error instanceof ApiError)) {
        return translateCode(
            i18n,
            "errors",
            error instanceof NetworkError ? error.code : "internal_error",
        );
    }
    const { fieldErrors, values } = error.details;
    const cause = fieldErrors?.[0]?.cause;
    return cause
        ? translateCode(i18n, "validation", cause, values)
        : translateCode(i18n, "errors", error.code, values);
}
