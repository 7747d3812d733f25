import type { Order } from "../../api/invest";
import { sumAmounts } from "../money";

/** A matured holding is left out, because its issuer has repaid it. */
export function calculateHoldingTotals(holdings: Order[]) {
    const liveHoldings = holdings.filter(({ status }) => status !== "matured");
    return {
        principal: sumAmounts(liveHoldings.map(({ principal }) => principal)),
        value: sumAmounts(
            liveHoldings.map(({ holding, principal }) => holding?.value ?? principal),
        ),
    };
}
