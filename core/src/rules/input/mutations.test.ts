import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatDecimalRupees, MAX_AMOUNT } from "../money";
import { parseAmount } from "./amount";
import { formatTypedDate, parseDate } from "./date";
import {
    formatMobile,
    MAX_NAME_LENGTH,
    parseMobile,
    parseOtp,
    parsePan,
    parsePersonName,
    parsePincode,
} from "./identity";
import { parsePercent, parseWholeNumber } from "./number";

const RUN_OPTIONS = { seed: 20270108, numRuns: 3000 };

const INSERTED_TEXTS = [
    ...`0159 .,-/+()%₹eklxß\t\n\0\u200B\u00A0\u2212५５²½①😀`,
    ...["", "\uD800", "00", "91", "cr", "th", "__proto__", "9".repeat(400), " ".repeat(400)],
];

/** Each edit replaces up to two characters of a valid input. */
function buildMutationArbitrary(samples) {
    const editArbitrary = fc.tuple(fc.nat(30), fc.nat(2), fc.constantFrom(...INSERTED_TEXTS));
    return fc
        .tuple(fc.constantFrom(...samples), fc.array(editArbitrary, { minLength: 1, maxLength: 3 }))
        .map(([sample, edits]) =>
            edits.reduce((text, [offset, deleteCount, insertedText]) => {
                const index = offset % (text.length + 1);
                return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
            }, sample),
        );
}

// The checks below derive the answer from the typed characters, without the parsers' own helpers.
const convertToAscii = (text) => text.replace(/[५５]/g, "5").replaceAll("\u200B", "");
const extractDigits = (text) => convertToAscii(text).replace(/\D/g, "");
const extractDecimal = (text) => Number(/\d*\.?\d+/.exec(convertToAscii(text))?.[0]);

function checkAmount(paise, text) {
    const unitRupees =
        { k: 1e3, t: 1e3, l: 1e5, c: 1e7 }[/[ktlc]/i.exec(text)?.[0].toLowerCase()] ?? 1;
    const rupees = extractDecimal(convertToAscii(text).replace(/rs\.|[\s,]/gi, "")) * unitRupees;
    expect(paise).toBe(Math.round(rupees * 100));
    expect(paise).toBeLessThanOrEqual(MAX_AMOUNT);
}

function checkDate(date, text) {
    expect(new Date(date).toISOString().slice(0, 10)).toBe(date);
    const [year, month, day] = date.split("-");
    const monthName = new Date(date).toUTCString().split(" ")[2];
    const dayPattern = `0?${Number(day)}(st|nd|rd|th)?`;
    const monthPattern = `(0?${Number(month)}|${monthName}[a-z]*)`;
    const orders = [
        [dayPattern, monthPattern, year],
        [year, monthPattern, dayPattern],
        [`${monthName}[a-z]*`, dayPattern, year],
    ].map((parts) => parts.join("\\W*"));
    expect(convertToAscii(text).trim()).toMatch(new RegExp(`^(${orders.join("|")})$`, "i"));
}

function checkMobile(mobile, text) {
    expect(mobile).toMatch(/^[6-9]\d{9}$/);
    expect(extractDigits(text)).toMatch(new RegExp(`^(0{0,2}91)?0?${mobile}$`));
}

function checkSixDigits(code, text) {
    expect(code).toHaveLength(6);
    expect(code).toBe(extractDigits(text));
}

function checkPan(pan, text) {
    expect(pan).toMatch(/^[A-Z]{5}\d{4}[A-Z]$/);
    expect(pan).toBe(convertToAscii(text).replace(/\W/g, "").toUpperCase());
}

function checkName(name, text) {
    expect(name.length).toBeLessThanOrEqual(MAX_NAME_LENGTH);
    expect(name).not.toMatch(/[\p{C}\p{N}\p{S}]/u);
    expect(name.replaceAll(" ", "")).toBe(text.replace(/[\s\u200B]/g, ""));
}

function checkNumber(value, text) {
    expect(value).toBe(extractDecimal(text.replace(",", ".")));
}

describe.each([
    {
        parse: parseAmount,
        format: formatDecimalRupees,
        checkValue: checkAmount,
        samples: ["5,00,000", "Rs. 1240.50/-", "₹ 2.5 lakh", "1 crore", "80k", "1 000 000"],
    },
    {
        parse: parseDate,
        format: formatTypedDate,
        checkValue: checkDate,
        samples: ["05/03/1990", "29 Feb 1992", "March 5th, 1990", "1990-03-05", "05031990"],
    },
    {
        parse: parseMobile,
        format: formatMobile,
        checkValue: checkMobile,
        samples: ["9876543210", "+91 98765 43210", "0 (91987) 65432"],
    },
    { parse: parseOtp, checkValue: checkSixDigits, samples: ["042 917"] },
    { parse: parsePincode, checkValue: checkSixDigits, samples: ["560 001"] },
    { parse: parsePan, checkValue: checkPan, samples: ["ABCPE1234F", "abcpe 1234 f"] },
    { parse: parsePersonName, checkValue: checkName, samples: ["R. D’Souza", "काव्या राव"] },
    { parse: parseWholeNumber, checkValue: checkNumber, samples: ["60", "360.0"] },
    { parse: parsePercent, checkValue: checkNumber, samples: ["10.5", "9,25 % p.a."] },
])("$parse.name on mutated input", ({ parse, format = String, checkValue, samples }) => {
    function assertProperty(checkResult) {
        const property = fc.property(buildMutationArbitrary(samples), (text) =>
            checkResult(parse(text), text),
        );
        fc.assert(property, RUN_OPTIONS);
    }

    test("returns the typed value or a validation cause", () => {
        assertProperty((result, text) => {
            if (result.ok) checkValue(result.value, text);
            else expect(result.cause).toMatch(/^[a-z_]+$/);
        });
    });

    test("accepts its own formatted result", () => {
        assertProperty((result) => {
            if (result.ok) expect(parse(format(result.value))).toEqual(result);
        });
    });
});
