import { expect, test } from "vitest";
import { getPayableRange, parseBillerField } from "./bills";

const consumerNumber = { type: "digits", pattern: "\\d{10}" };

test.each([
    [consumerNumber, "0012345678", "0012345678"],
    [consumerNumber, " 0012 345-678 ", "0012345678"],
    [consumerNumber, "००१२३४५६७८", "0012345678"],
    [{ type: "mobile", pattern: null }, "+91 98450 12345", "9845012345"],
    [{ type: "code", pattern: "[A-Z0-9]{8,11}" }, "ka-01 ab 0042", "KA01AB0042"],
    [{ type: "text", pattern: null }, " Flat  B-12 ", "Flat B-12"],
])("the field %j reads %j as %j", (field, text, value) => {
    expect(parseBillerField(field, text)).toEqual({ ok: true, value });
});

test.each([
    [consumerNumber, " - ", "required"],
    [consumerNumber, "OO12345678", "biller_field_digits"],
    [consumerNumber, "00123456789", "biller_field_format"],
    [{ type: "digits", pattern: "1\\d|2\\d" }, "123", "biller_field_format"],
    [{ type: "text", pattern: null }, "a".repeat(65), "too_long"],
])("the field %j refuses %j", (field, text, cause) => {
    expect(parseBillerField(field, text)).toEqual({ ok: false, cause });
});

test.each([
    ["exact", 500, 500],
    ["at_least", 500, 9000],
    ["at_most", 100, 500],
    ["any", 100, 9000],
])("the rule %s allows %i to %i on a bill of 500", (amountRule, minAmount, maxAmount) => {
    expect(getPayableRange({ amountRule, minAmount: 100, maxAmount: 9000 }, 500)).toEqual({
        minAmount,
        maxAmount,
    });
});
