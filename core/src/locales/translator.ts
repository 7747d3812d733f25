import { createInstance, type i18n as Translator, type Resource } from "i18next";
import { getIndianDate, getIndianTime } from "../rules/calendar";
import { formatCount, formatRupees, formatSignedCount } from "../rules/money";
import type { en } from "./en";

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common";
        resources: typeof en;
    }
}

export type { Translator };

type MonthNumber = keyof (typeof en)["dates"]["months"];

/** Formats a `YYYY-MM` month, or the month of a calendar date, as `Mar`. */
export function formatMonthName(translator: Translator, date: string): string {
    const monthNumber = String(Number(date.slice(5, 7))) as MonthNumber;
    return translator.t(`months.${monthNumber}`, { ns: "dates" });
}

/** Formats a `YYYY-MM` month, or the month of a calendar date, as `Mar 2027`. */
export function formatMonth(translator: Translator, date: string): string {
    return `${formatMonthName(translator, date)} ${date.slice(0, 4)}`;
}

/** Formats a calendar date, or the Indian date of an ISO instant, as `5 Mar 2027`. */
export function formatDate(translator: Translator, dateOrInstant: string): string {
    const date = dateOrInstant.includes("T") ? getIndianDate(dateOrInstant) : dateOrInstant;
    return `${Number(date.slice(8, 10))} ${formatMonth(translator, date)}`;
}

/** Formats an ISO instant in Indian Standard Time as `5 Mar 2027, 14:05`. */
export function formatDateTime(translator: Translator, instant: string): string {
    return `${formatDate(translator, instant)}, ${getIndianTime(instant)}`;
}

/**
 * Creates the i18next instance of the app and the PDF. A placeholder names its format:
 * `{{amount, rupees}}` (paise), `count`, `signed`, `date`, `dateTime` or `month`.
 */
export function createTranslator(resources: Resource, language: string): Translator {
    const translator = createInstance();
    // With inline resources and `initAsync: false`, `init` completes before it returns.
    void translator.init({
        resources,
        lng: language,
        fallbackLng: "en",
        defaultNS: "common",
        ns: Object.keys(resources.en ?? {}),
        initAsync: false,
        interpolation: { escapeValue: false },
    });

    const { formatter } = translator.services;
    formatter?.add("rupees", formatRupees);
    formatter?.add("count", formatCount);
    formatter?.add("signed", formatSignedCount);
    formatter?.add("date", (value: string) => formatDate(translator, value));
    formatter?.add("dateTime", (value: string) => formatDateTime(translator, value));
    formatter?.add("month", (value: string) => formatMonth(translator, value));
    return translator;
}

/** Translates an error code or a validation cause, which any namespace may define. */
export function translateCode(
    translator: Translator,
    section: "errors" | "validation",
    code: string,
    values: Record<string, string | number> = {},
): string {
    const fallbackKey = section === "errors" ? "errors.internal_error" : "validation.invalid";
    return translator.t(`${section}.${code}`, {
        ns: translator.options.ns as "common"[],
        defaultValue: translator.t(fallbackKey),
        count: typeof values.count === "number" ? values.count : undefined,
        replace: values,
    });
}
