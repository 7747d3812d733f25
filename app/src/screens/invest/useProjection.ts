import type { Instrument } from "@seedhi/core/api/invest";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { projectReturns } from "@seedhi/core/rules/invest/payouts";
import type { Paise } from "@seedhi/core/rules/money";
import { useMemo, useState } from "react";

/** The returns on `principal` if it is allotted today. */
export function useProjection(instrument: Instrument, principal: Paise) {
    const [startDate] = useState(() => getIndianDate(new Date()));
    return useMemo(
        () => projectReturns({ instrument, principal, startDate }),
        [instrument, principal, startDate],
    );
}
