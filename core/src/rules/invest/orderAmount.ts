import { ApiError } from "../../api/errors";
import type { Instrument } from "../../api/invest";
import type { Paise } from "../money";

/** Returns the error with which an order of `amount` is rejected, or null if it is valid. */
export function findOrderAmountError(
    { minInvest, maxInvest, unitAmount }: Instrument,
    amount: Paise,
): ApiError | null {
    if (amount < minInvest) return new ApiError("order_below_minimum", { values: { minInvest } });
    if (amount > maxInvest) return new ApiError("order_above_maximum", { values: { maxInvest } });
    return amount % unitAmount === 0
        ? null
        : new ApiError("order_not_multiple", { values: { unitAmount } });
}
