import { expect, test } from "vitest";
import {
    isLatinName,
    parseMobile,
    parseOtp,
    parsePan,
    parsePersonName,
    parsePincode,
} from "./identity";

test.each([
    "+91 98450 12345",
    "91-9845012345",
    "098450 12345",
    " 98450-12345 ",
    "९८४५०१२३४५",
    "௯௮௪௫௦௧௨௩௪௫",
    "\u202A+91 (98450) 12345\u202C",
    "0091 9845012345",
])("mobile %j is 9845012345", (text) => {
    expect(parseMobile(text)).toEqual({ ok: true, value: "9845012345" });
});

test("a ten-digit mobile that starts with 91 keeps those digits", () => {
    expect(parseMobile("9145012345")).toEqual({ ok: true, value: "9145012345" });
});

test.each([
    ["98450123456", "mobile_length"],
    ["+91 98450123", "mobile_length"],
    ["5845012345", "mobile_prefix"],
    ["+1 9845012345", "mobile_country"],
    ["98450l2345", "mobile_digits"],
    ["", "required"],
])("mobile %j is rejected with %s", (text, cause) => {
    expect(parseMobile(text)).toEqual({ ok: false, cause });
});

test.each(["004217", "004 217", "००४२१७"])("OTP %j keeps its leading zeros", (text) => {
    expect(parseOtp(text)).toEqual({ ok: true, value: "004217" });
});

test.each([
    ["abcpe1234f", "ABCPE1234F"],
    [" ABCPE 1234 F ", "ABCPE1234F"],
    ["ABCDE1234F", "ABCDE1234F"],
])("PAN %j is %s", (text, value) => {
    expect(parsePan(text)).toEqual({ ok: true, value });
});

test("a PAN with a missing character is rejected", () => {
    expect(parsePan("ABCPE123F")).toEqual({ ok: false, cause: "pan_format" });
});

test.each(["Kavya", "R. Meenakshi", "Joseph D’Souza", "अनन्या शर्मा"])(
    "name %j is accepted as typed",
    (value) => {
        expect(parsePersonName(value)).toEqual({ ok: true, value });
    },
);

test("whitespace in a name is collapsed", () => {
    expect(parsePersonName("  R.   Meenakshi ")).toEqual({ ok: true, value: "R. Meenakshi" });
});

test.each([
    ["Joseph D’Souza", true],
    ["अनन्या शर्मा", false],
])("isLatinName(%j) is %s", (name, expected) => {
    expect(isLatinName(name)).toBe(expected);
});

test("a space in a pincode is removed", () => {
    expect(parsePincode("560 001")).toEqual({ ok: true, value: "560001" });
});
