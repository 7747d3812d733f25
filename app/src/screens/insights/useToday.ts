import { getIndianDate, type CalendarDate } from "@seedhi/core/rules/calendar";
import { useState } from "react";

/** The date in India when the component mounted. */
export function useToday(): CalendarDate {
    const [today] = useState(() => getIndianDate(new Date()));
    return today;
}
