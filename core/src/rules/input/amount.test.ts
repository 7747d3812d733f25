import { expect, test } from "vitest";
import { parseAmount } from "./amount";

test.each([
    "5,00,000",
    "500,000",
    "₹ 5,00,000",
    "Rs. 500000/-",
    "5 lakh",
    "5L",
    "500k",
    "0.05 Cr",
    "5 00 000",
    "५,००,०००",
])("%j is ₹5,00,000", (text) => {
    expect(parseAmount(text)).toEqual({ ok: true, value: 5_00_000_00 });
});

test("paise are kept", () => {
    expect(parseAmount("1,240.50")).toEqual({ ok: true, value: 1240_50 });
});

test.each([
    ["-5", "amount_negative"],
    ["1e5", "amount_format"],
    ["5 million", "amount_format"],
    [".", "amount_format"],
    ["12.345", "amount_decimals"],
    ["1240,50", "amount_grouping"],
    ["101 crore", "amount_too_large"],
    [" ", "required"],
])("%j is rejected with %s", (text, cause) => {
    expect(parseAmount(text)).toEqual({ ok: false, cause });
});

test("a footnote mark is not read as a digit", () => {
    expect(parseAmount("₹500¹")).toEqual({ ok: false, cause: "amount_format" });
});
