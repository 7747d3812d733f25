import { addCalendarMonths } from "@seedhi/core/rules/calendar";
import { useTranslation } from "react-i18next";
import { useDateFormat } from "../../../utils/useDateFormat";
import { useToday } from "../useToday";

const MAX_DATED_MONTH = 120;

/** Returns a formatter for a plan's month number, in which 1 is the current month. */
export function useFormatPlanMonth(): (monthNumber: number) => string {
    const { t } = useTranslation("plan");
    const { formatMonth } = useDateFormat();
    const today = useToday();
    return (monthNumber) =>
        monthNumber > MAX_DATED_MONTH
            ? t("distantMonth")
            : formatMonth(addCalendarMonths(today, monthNumber - 1));
}
