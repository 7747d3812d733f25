import fc from "fast-check";
import { expect, test } from "vitest";
import {
    addGst,
    divideHalfUp,
    formatDecimalRupees,
    formatRupees,
    MAX_AMOUNT,
    parseDecimalRupees,
} from "./money";

test.each([
    [1_23_45_678_90, "₹1,23,45,678.90"],
    [1240_50, "₹1,240.50"],
    [5_00_000_00, "₹5,00,000"],
    [5, "₹0.05"],
    [0, "₹0"],
    [-99_00, "−₹99"],
])("formatRupees(%i) is %s", (amount, expected) => {
    expect(formatRupees(amount)).toBe(expected);
});

test.each([
    [5, 2, 3],
    [-5, 2, -3],
    [4, 3, 1],
    [-1, 3, 0],
])("divideHalfUp(%i, %i) is %i", (dividend, divisor, expected) => {
    expect(divideHalfUp(dividend, divisor)).toBe(expected);
});

test("addGst adds 18%", () => {
    expect(addGst(999_00)).toBe(1178_82);
});

test("the wire format round-trips every amount", () => {
    fc.assert(
        fc.property(fc.integer({ min: -MAX_AMOUNT, max: MAX_AMOUNT }), (amount) => {
            expect(parseDecimalRupees(formatDecimalRupees(amount))).toBe(amount);
        }),
        { seed: 1 },
    );
});
