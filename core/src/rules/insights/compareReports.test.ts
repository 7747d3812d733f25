import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { expect, test } from "vitest";
import { compareReports, isScoreChangeUnexplained } from "./compareReports";
import { matchAccounts } from "./matchAccounts";

const LOAN = {
    type: "personal_loan",
    group: "unsecured_loan",
    creditLimit: null,
    highCredit: 2_00_000_00,
};

function buildMonth(month, daysPastDue) {
    return { month, daysPastDue, assetClass: null };
}

function listChanges(previous, current) {
    const changes = compareReports(
        buildReport({ reportDate: "2026-12-09", ...previous }),
        buildReport(current),
    );
    return changes.map(({ code, effect }) => `${code} ${effect}`);
}

test.each([
    ["a renamed lender", { lenderName: "Western Ghats Bank" }],
    ["a masked lender", { lenderName: null }],
    ["a reissued card", { numberSuffix: "0001", creditLimit: 2_00_000_00 }],
    [
        "a masked number and a respelled lender",
        { numberSuffix: null, lenderName: "NILGIRI BANK LTD.", creditLimit: null },
    ],
    ["a corrected opening date", { openedOn: "2020-01-10" }],
    ["a masked lender and number", { lenderName: null, numberSuffix: null }],
])("an account matches despite %s", (_name, overrides) => {
    expect(matchAccounts([buildAccount()], [buildAccount(overrides)]).pairs).toHaveLength(1);
});

test.each([
    ["a second card of the same lender", { numberSuffix: "0001", openedOn: "2026-12-20" }],
    [
        "another lender's card with the same suffix",
        { lenderName: "Bank of Palar", openedOn: "2026-12-20" },
    ],
    [
        "another lender's card with the same date and limit",
        { lenderName: "Bank of Palar", numberSuffix: "0001" },
    ],
])("an account does not match %s", (_name, overrides) => {
    expect(matchAccounts([buildAccount()], [buildAccount(overrides)]).pairs).toEqual([]);
});

test("two loans with one identity are told apart by their sanctioned amounts", () => {
    const buildLoan = (highCredit, balance) => buildAccount({ ...LOAN, highCredit, balance });
    const { pairs } = matchAccounts(
        [buildLoan(900, 500), buildLoan(600, 400)],
        [buildLoan(600, 350), buildLoan(900, 100)],
    );
    expect(pairs.map((pair) => pair.map(({ balance }) => balance))).toEqual([
        [500, 100],
        [400, 350],
    ]);
});

test.each([
    [
        "a higher card balance",
        {},
        { balance: 40_000_00 },
        ["utilisation_rose hurts", "card_balance_rose hurts"],
    ],
    [
        "a balance move under 1% of the limit",
        {},
        { balance: 999_00 },
        ["card_balance_rose neutral"],
    ],
    ["a lower limit", {}, { creditLimit: 50_000_00 }, ["limit_fell hurts"]],
    ["a higher limit", {}, { creditLimit: 2_00_000_00 }, ["limit_rose helps"]],
    ["a limit that is no longer reported", {}, { creditLimit: null }, ["limit_unreported neutral"]],
    ["a closed card", {}, { isOpen: false, creditLimit: null }, ["account_closed hurts"]],
    [
        "a repaid loan",
        { ...LOAN, balance: 5000_00 },
        { ...LOAN, isOpen: false },
        ["account_closed helps", "loan_balance_fell helps"],
    ],
    [
        "a missed payment",
        {},
        { overdueAmount: 900_00, paymentHistory: [buildMonth("2026-12", 30)] },
        ["payment_late hurts", "overdue_rose hurts"],
    ],
    [
        "a late month whose day count rose",
        { paymentHistory: [buildMonth("2026-12", 5)] },
        { paymentHistory: [buildMonth("2026-12", 28)] },
        ["payment_late hurts"],
    ],
    [
        "an account brought up to date",
        { overdueAmount: 900_00, paymentHistory: [buildMonth("2026-11", 30)] },
        { paymentHistory: [buildMonth("2026-12", 0), buildMonth("2026-11", 30)] },
        ["payment_caught_up helps"],
    ],
    [
        "a corrected late mark",
        { paymentHistory: [buildMonth("2026-11", 0), buildMonth("2026-10", 30)] },
        { paymentHistory: [buildMonth("2026-11", 0), buildMonth("2026-10", 0)] },
        ["late_mark_removed helps"],
    ],
    [
        "a settlement, whose lower balance is no repayment",
        { ...LOAN, balance: 50_000_00, overdueAmount: 9000_00 },
        { ...LOAN, isOpen: false, adverseStatuses: ["settled"] },
        ["status_added hurts", "account_closed neutral"],
    ],
    [
        "a status replaced by a worse one",
        { adverseStatuses: ["restructured"] },
        { adverseStatuses: ["written_off"] },
        ["status_added hurts"],
    ],
    ["a cleared status", { adverseStatuses: ["written_off"] }, {}, ["status_cleared helps"]],
])("reports %s", (_name, previous, current, expected) => {
    expect(
        listChanges({ accounts: [buildAccount(previous)] }, { accounts: [buildAccount(current)] }),
    ).toEqual(expected);
});

test("an account that arrives written off is reported with its status", () => {
    const accounts = [buildAccount({ ...LOAN, adverseStatuses: ["written_off"] })];
    expect(listChanges({ accounts: [] }, { accounts })).toEqual([
        "status_added hurts",
        "account_opened hurts",
    ]);
});

test("the removal of a duplicate is reported once", () => {
    expect(listChanges({ accounts: [buildAccount(), buildAccount()] }, {})).toEqual([
        "account_removed neutral",
    ]);
});

test.each([
    ["a new enquiry", [], ["2026-12-15"], ["enquiry_added hurts"]],
    ["a removed enquiry", ["2026-11-15"], [], ["enquiry_removed helps"]],
    ["an enquiry that left the window", ["2026-07-07"], ["2026-07-07"], ["enquiry_aged_out helps"]],
    [
        "an enquiry that left both the window and the list",
        ["2026-07-07"],
        [],
        ["enquiry_aged_out helps"],
    ],
    ["nothing for an enquiry on the window's first day", ["2026-07-08"], ["2026-07-08"], []],
])("reports %s", (_name, previousDates, currentDates, expected) => {
    const [previous, current] = [previousDates, currentDates].map((dates) => ({
        enquiries: dates.map((enquiredOn) => buildEnquiry({ enquiredOn })),
    }));
    expect(listChanges(previous, current)).toEqual(expected);
});

test("a bureau that lists no enquiries is compared by its count", () => {
    expect(listChanges({ unlistedEnquiryCount: 3 }, { unlistedEnquiryCount: 0 })).toEqual([
        "enquiry_count_changed helps",
    ]);
});

test.each([
    [-12, [], true],
    [-12, ["helps", "neutral"], true],
    [-12, ["helps", "hurts"], false],
    [5, ["hurts"], true],
    [0, [], false],
])("a move of %i with effects %j is unexplained: %s", (scoreChange, effects, expected) => {
    expect(
        isScoreChangeUnexplained(
            scoreChange,
            effects.map((effect) => ({ effect })),
        ),
    ).toBe(expected);
});
