import { expect, test } from "vitest";
import { calculateEarnedPoints, calculateRedeemablePoints } from "./rewards";

test.each([
    [1_00, 1],
    [199_99, 1],
    [200_00, 2],
    [1240_00, 12],
    [10_000_00, 100],
    [5_00_000_00, 100],
])("a charge of %i paise earns %i points", (amount, expectedPoints) => {
    expect(calculateEarnedPoints(amount)).toBe(expectedPoints);
});

test.each([
    [50, 1240_00, 50],
    [5000, 19_00, 180],
    [5000, 1_05, 0],
    [-12, 1240_00, 0],
])(
    "a balance of %i on a bill of %i paise can redeem %i points",
    (balance, amount, expectedPoints) => {
        expect(calculateRedeemablePoints(balance, amount)).toBe(expectedPoints);
    },
);
