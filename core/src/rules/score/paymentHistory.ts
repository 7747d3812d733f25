import type { PaymentMonth } from "../../api/creditReport";

/** The asset class decides only when the lender reported no day count. */
export function isLateMonth({ daysPastDue, assetClass }: PaymentMonth): boolean {
    if (daysPastDue !== null) return daysPastDue > 0;
    return assetClass !== null && assetClass !== "standard";
}
