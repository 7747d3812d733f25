import { expect, test } from "vitest";
import { calculateHoldingTotals } from "./holdingTotals";

test("totals cover pending and active holdings only", () => {
    const holdings = [
        { status: "pending", principal: 100, holding: null },
        { status: "active", principal: 200, holding: { value: 210 } },
        { status: "matured", principal: 400, holding: { value: 480 } },
    ];
    expect(calculateHoldingTotals(holdings)).toEqual({ principal: 300, value: 310 });
});
