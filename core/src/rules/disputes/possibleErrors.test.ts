import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { describe, expect, test } from "vitest";
import { findPossibleErrors } from "./possibleErrors";
import { recheckClaim } from "./recheckClaim";

const closed = { isOpen: false, closedOn: "2026-03-01" };

function buildAccountsReport(accountOverrides, overrides = {}) {
    const accounts = accountOverrides.map((account, index) =>
        buildAccount({ key: `account-${index}`, ...account }),
    );
    return buildReport({ accounts, ...overrides });
}

function listReasons(report, otherReport?) {
    return findPossibleErrors(report, otherReport).map(({ reason }) => reason);
}

describe("a closed account", () => {
    test.each([
        ["a balance", { balance: 500_00 }],
        ["an overdue amount", { overdueAmount: 500_00 }],
        ["a balance after settlement", { balance: 500_00, adverseStatuses: ["settled"] }],
    ])("is flagged with %s", (_label, overrides) => {
        expect(
            findPossibleErrors(buildAccountsReport([{ ...closed, ...overrides }])),
        ).toMatchObject([{ reason: "closed_with_balance", amount: 500_00 }]);
    });

    test.each([
        ["no balance", {}],
        ["a written-off balance", { balance: 500_00, adverseStatuses: ["written_off"] }],
    ])("is not flagged with %s", (_label, overrides) => {
        expect(listReasons(buildAccountsReport([{ ...closed, ...overrides }]))).toEqual([]);
    });
});

describe("duplicates", () => {
    test("are flagged once, whatever their number and balances", () => {
        expect(listReasons(buildAccountsReport([{}, { balance: 100_00 }, {}]))).toEqual([
            "duplicate",
        ]);
    });

    test.each([
        ["different numbers", [{}, { numberSuffix: "9032" }]],
        ["different lenders", [{}, { lenderName: "Konark Bank" }]],
        ["different limits", [{}, { creditLimit: 20_000_00 }]],
        ["masked numbers", [{ numberSuffix: null }, { numberSuffix: null }]],
    ])("exclude accounts with %s", (_label, accounts) => {
        expect(listReasons(buildAccountsReport(accounts))).toEqual([]);
    });
});

describe("a status that differs between bureaus", () => {
    const buildOtherReport = (account, overrides = {}) =>
        buildAccountsReport([account], { bureau: "experian", ...overrides });

    test.each([
        ["open against closed", {}, closed],
        [
            "written off against settled",
            { adverseStatuses: ["written_off"] },
            { adverseStatuses: ["settled"] },
        ],
        [
            "open against closed under another spelling",
            {},
            { ...closed, lenderName: "Nilgiri Bk Ltd" },
        ],
    ])("is flagged for %s", (_label, account, otherAccount) => {
        expect(listReasons(buildAccountsReport([account]), buildOtherReport(otherAccount))).toEqual(
            ["status_mismatch"],
        );
    });

    test.each([
        ["at the bureau with the better status", closed, buildOtherReport({})],
        ["soon after closure", {}, buildOtherReport({ ...closed, closedOn: "2026-12-20" })],
        ["against a month-old report", {}, buildOtherReport(closed, { reportDate: "2026-12-09" })],
    ])("is not flagged %s", (_label, account, otherReport) => {
        expect(listReasons(buildAccountsReport([account]), otherReport)).toEqual([]);
    });
});

describe("recheckClaim", () => {
    test("keeps a duplicate while two copies remain", () => {
        const previous = buildAccountsReport([{}, {}, {}]);
        const [claim] = findPossibleErrors(previous);
        expect(recheckClaim(claim, previous, buildAccountsReport([{}, {}]))).toEqual(claim);
    });

    test("ends a duplicate when one copy remains", () => {
        const previous = buildAccountsReport([{}, {}]);
        const [claim] = findPossibleErrors(previous);
        expect(recheckClaim(claim, previous, buildAccountsReport([{}]))).toBeUndefined();
    });

    test("ends a status mismatch when the bureau adopts the better status", () => {
        const previous = buildAccountsReport([{}]);
        const [claim] = findPossibleErrors(
            previous,
            buildAccountsReport([closed], { bureau: "experian" }),
        );
        expect(recheckClaim(claim, previous, buildAccountsReport([closed]))).toBeUndefined();
    });

    test("does not move a claim from a removed account to a similar one", () => {
        const sibling = { key: "sibling", numberSuffix: "9032" };
        const previous = buildAccountsReport([{}, sibling]);
        const claim = { reason: "account_not_mine", account: previous.accounts[0] };
        expect(recheckClaim(claim, previous, buildAccountsReport([sibling]))).toBeUndefined();
    });

    const enquiryClaim = { reason: "enquiry_not_mine", enquiry: buildEnquiry() };
    const enquiryReport = buildReport({ enquiries: [buildEnquiry()] });

    test("ends a claim about an enquiry that was removed", () => {
        expect(recheckClaim(enquiryClaim, enquiryReport, buildReport())).toBeUndefined();
    });

    test("keeps a claim about an enquiry when the report only counts enquiries", () => {
        const current = buildReport({ unlistedEnquiryCount: 1 });
        expect(recheckClaim(enquiryClaim, enquiryReport, current)).toEqual(enquiryClaim);
    });
});
