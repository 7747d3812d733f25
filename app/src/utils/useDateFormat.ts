import {
    formatDate,
    formatDateTime,
    formatMonth,
    formatMonthName,
} from "@seedhi/core/locales/translator";
import { useTranslation } from "react-i18next";

export function useDateFormat() {
    const { i18n } = useTranslation();
    return {
        formatDate: (dateOrInstant: string) => formatDate(i18n, dateOrInstant),
        formatDateTime: (instant: string) => formatDateTime(i18n, instant),
        formatMonth: (date: string) => formatMonth(i18n, date),
        formatMonthName: (date: string) => formatMonthName(i18n, date),
    };
}
