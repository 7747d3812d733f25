import { parseDecimalRupees } from "@seedhi/core/rules/money";
import * as z from "zod";

export const subscriptionSettings = {
    /** For 30 days, with GST. Without it the plan is not on sale. */
    HEALTH_REPORT_PRICE: z
        .string()
        .regex(/^[1-9]\d{0,4}(\.\d{1,2})?$/, "must be rupees from 1 to 99999.99, such as 99")
        .transform(parseDecimalRupees)
        .optional(),
};
