import {
    adverseStatusSchema,
    type CreditAccount,
    type CreditReport,
} from "@seedhi/core/api/creditReport";
import { addCalendarDays, addCalendarMonths } from "@seedhi/core/rules/calendar";
import fc from "fast-check";
import { buildAccount, buildEnquiry, buildReport } from "./reportFixtures";

const { reportDate } = buildReport();
const HISTORY_MONTHS = Array.from({ length: 36 }, (_, age) =>
    addCalendarMonths(reportDate, -1 - age).slice(0, 7),
);

/** Yields `rare` one time in five. */
function createSkewedArbitrary<Value>(
    common: Value,
    rare: fc.Arbitrary<Value>,
): fc.Arbitrary<Value> {
    return fc.oneof({ arbitrary: fc.constant(common), weight: 4 }, { arbitrary: rare, weight: 1 });
}

// Round amounts land exactly on thresholds, and the others have paise.
const amountArbitrary = fc.oneof(
    fc.nat(20).map((count) => count * 10_000_00),
    fc.nat(3_00_000_00),
);
const lenderArbitrary = fc.constantFrom("Nilgiri Bank", "Tapti Finance Ltd", null);

// The pools are small, so that accounts with equal or masked identities are common.
const accountArbitrary = fc
    .record({
        product: fc.constantFrom<Pick<CreditAccount, "type" | "group">>(
            { type: "credit_card", group: "credit_card" },
            { type: "secured_card", group: "credit_card" },
            { type: "personal_loan", group: "unsecured_loan" },
            { type: "home_loan", group: "secured_loan" },
        ),
        lenderName: lenderArbitrary,
        numberSuffix: fc.constantFrom("4417", "9032", null),
        openedOn: fc.constantFrom("2018-03-31", "2025-11-05", null),
        ownership: createSkewedArbitrary<CreditAccount["ownership"]>(
            "sole",
            fc.constantFrom("joint", "add_on", "guarantor", "unknown"),
        ),
        isOpen: createSkewedArbitrary(true, fc.constant(false)),
        adverseStatuses: createSkewedArbitrary(
            [],
            fc.subarray(adverseStatusSchema.options, { maxLength: 2 }),
        ),
        creditLimit: amountArbitrary.map((amount) => amount || null),
        balance: amountArbitrary,
        overdueAmount: createSkewedArbitrary(0, amountArbitrary),
        lateMonths: createSkewedArbitrary([], fc.subarray(HISTORY_MONTHS, { maxLength: 4 })),
    })
    .map(({ product, lateMonths, ...fields }) => {
        const paymentHistory = HISTORY_MONTHS.map((month) => ({
            month,
            daysPastDue: lateMonths.includes(month) ? 30 : 0,
            assetClass: null,
        }));
        return buildAccount({ ...product, ...fields, paymentHistory });
    });

const enquiryArbitrary = fc
    .record({
        lenderName: lenderArbitrary,
        enquiredOn: fc.nat(400).map((age) => addCalendarDays(reportDate, -age)),
    })
    .map(buildEnquiry);

export function assignKeysByIndex<Row extends { key: string }>(rows: Row[]): Row[] {
    return rows.map((row, index) => ({ ...row, key: `row-${index}` }));
}

export const reportArbitrary: fc.Arbitrary<CreditReport> = fc
    .record({
        score: fc.integer({ min: 300, max: 900 }),
        accounts: fc.array(accountArbitrary, { maxLength: 8 }).map(assignKeysByIndex),
        enquiries: fc.array(enquiryArbitrary, { maxLength: 5 }).map(assignKeysByIndex),
    })
    .map(buildReport);
