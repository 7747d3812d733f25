import { expect, test } from "vitest";
import { calculateUtilisationPct } from "./utilisation";

test.each([
    [59_999_00, 29.99],
    [60_000_00, 30],
    [1_09_999_00, 55],
])("a balance of %i paise on a ₹2,00,000 limit is %d percent", (balance, expected) => {
    expect(calculateUtilisationPct(balance, 2_00_000_00)).toBe(expected);
});
