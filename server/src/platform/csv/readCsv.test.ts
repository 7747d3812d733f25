import { describe, expect, test } from "vitest";
import * as z from "zod";
import { amountCell, defineTextCell, idCell, percentCell } from "./cells";
import { readCsv } from "./readCsv";

const rowSchema = z.object({
    productId: idCell,
    maxAmount: amountCell,
    rate: percentCell.optional(),
    name: defineTextCell(50).optional(),
});

const HEADER = "product_id,max_amount,rate";
const ROW = "loan-1,500000,10.5";

function readText(text, encoding = "utf8") {
    return readCsv(Buffer.from(text, encoding), rowSchema);
}

describe("a sheet as people save it", () => {
    const expected = [
        { productId: "loan-1", maxAmount: 5_00_000_00, rate: 10.5, rowNumber: expect.any(Number) },
    ];

    test.each([
        ["nothing unusual", `${HEADER}\n${ROW}\n`],
        ["a byte-order mark", `\uFEFF${HEADER}\n${ROW}`],
        ["CRLF line ends", `${HEADER}\r\n${ROW}\r\n`],
        ["mixed line ends", `${HEADER}\r\n${ROW}\n\r`],
        ["semicolons", "product_id;max_amount;rate\nloan-1;5,00,000;10,5"],
        ["tabs", `${HEADER}\n${ROW}`.replaceAll(",", "\t")],
        ["tabs and an empty cell", "product_id\tname\tmax_amount\trate\nloan-1\t\t500000\t10.5"],
        ["header case and spaces", ` Product ID , MAX AMOUNT,Rate (%)\n${ROW}`],
        ["another column order", "rate,product_id,max_amount\n10.5,loan-1,500000"],
        ["empty rows", `\n${HEADER}\n,,\n\n${ROW}\n , ,\n`],
        [
            "a title above the header",
            `Rate,,\nNilgiri's "January" card, final\n\n${HEADER}\n${ROW}`,
        ],
        ["a rupee sign and a percent sign", `${HEADER}\nloan-1,"₹5,00,000",10.5%`],
        ["spaces around a quoted cell", `${HEADER}\nloan-1 , "5,00,000" , 10.5`],
        ["empty columns", `,${HEADER},,\n,${ROW},,`],
        ["serial number and notes columns", `S. No.,${HEADER},Notes\n1,${ROW},Confirmed`],
    ])("with %s gives the same rows", (_, text) => {
        expect(readText(text)).toEqual(expected);
    });

    test("as UTF-16 gives the same rows", () => {
        expect(readText(`\uFEFF${HEADER}\r\n${ROW}\r\n`, "utf16le")).toEqual(expected);
    });
});

test.each([
    [`${HEADER}\nloan-1,lots,10.5`, 'Row 2, column max_amount: "lots" must be an amount'],
    [`${HEADER}\nloan-1,,10.5`, "Row 2, column max_amount: is required"],
    [`Title\n\n${HEADER}\n\nloan-1,-5,10.5`, 'Row 5, column max_amount: "-5" must not be negative'],
    [`${HEADER}\nloan-1,5,00,000,10.5`, "Row 2: has 5 cells but the header has 3"],
    [`${HEADER}\nloan-1,500`, "Row 2: has 2 cells but the header has 3"],
    [`${HEADER},\n${ROW},750`, 'Row 2: "750" is in a column with no header'],
    [`${HEADER}\n${ROW}\nloan-2,"500000,10.5`, "Row 3: Quote Not Closed"],
    [`product_id,max_amount,rtae\n${ROW}`, 'Row 1: "rtae" is not a known column'],
    [`${HEADER},Rate\n${ROW},11`, "Row 1, column rate: appears more than once"],
    ["product_id,rate\nloan-1,10.5", "Row 1, column max_amount: is missing from the header"],
    [HEADER, "no rows below its header"],
    [ROW, "No header in the first 20 rows"],
    ["", "No header in the first 20 rows"],
])("%j is refused with: %s", (text, expected) => {
    expect(() => readText(text)).toThrow(expected);
});

test("text in a legacy encoding is refused rather than garbled", () => {
    expect(() => readText(`${HEADER},name\n${ROW},Café`, "latin1")).toThrow(
        "save the file as CSV UTF-8",
    );
});

test("the problems of several rows are reported together", () => {
    expect(() => readText(`${HEADER}\nloan-1,x,10\nloan-2,5000,x`)).toThrow(
        /Row 2, column max_amount.*\nRow 3, column rate/,
    );
});

test("more than 50,000 rows are refused", () => {
    expect(() => readText(`${HEADER}\n${"a,1,\n".repeat(50_001)}`)).toThrow("the limit is 50000");
});
