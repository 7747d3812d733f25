import { ApiError } from "@seedhi/core/api/errors";
import { en } from "@seedhi/core/locales/en/index";
import * as locale from "@seedhi/core/locales/translator";

export const translator = locale.createTranslator({ en }, "en");

export function formatDateTime(instant: string): string {
    return locale.formatDateTime(translator, instant);
}

export function describeError(error: Error): string {
    if (!(error instanceof ApiError)) return translator.t("errors.unreachable");
    const { fieldErrors, values } = error.details;
    const cause = fieldErrors?.[0]?.cause;
    return cause
        ? locale.translateCode(translator, "validation", cause, values)
        : locale.translateCode(translator, "errors", error.code, values);
}
