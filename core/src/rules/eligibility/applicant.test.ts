import { buildAccount, buildEnquiry, buildReport } from "@seedhi/dev-server/testing/reportFixtures";
import { describe, expect, test } from "vitest";
import { buildApplicant, findMissingInput } from "./applicant";
import { buildEmiDeclaration } from "./existingEmis";

const TODAY = "2027-01-08";

function buildLoan(key, emi, overrides = {}) {
    return buildAccount({ key, emi, type: "personal_loan", group: "unsecured_loan", ...overrides });
}

function getCredit(report, today = TODAY) {
    return buildApplicant({ report: buildReport(report) }, today).credit;
}

function buildDeclaredApplicant(accounts, existingEmis, earlierLoans) {
    const declaration = {
        monthlyIncome: 80_000_00,
        employmentType: "salaried",
        ...buildEmiDeclaration(existingEmis, earlierLoans, "2026-11-01"),
    };
    return buildApplicant({ report: buildReport({ accounts }), declaration }, TODAY);
}

describe("the report", () => {
    test("is unknown once it is over 45 days old", () => {
        expect(getCredit({}, "2027-02-22")).toMatchObject({ score: 720 });
        expect(getCredit({}, "2027-02-23")).toBeNull();
    });

    test("an enquiry stops counting after six months, without a new report", () => {
        const enquiries = [buildEnquiry({ enquiredOn: "2026-07-14" })];
        expect(getCredit({ enquiries }, "2027-01-14").enquiryCount).toBe(1);
        expect(getCredit({ enquiries }, "2027-01-15").enquiryCount).toBe(0);
    });

    test("the bureau's own count is used when it lists no enquiries", () => {
        expect(getCredit({ unlistedEnquiryCount: 3 }).enquiryCount).toBe(3);
    });

    test("a late payment counts through the following twelve months", () => {
        const paymentHistory = ["2026-01", "2025-12"].map((month) => ({
            month,
            daysPastDue: 30,
            assetClass: null,
        }));
        expect(
            getCredit({ accounts: [buildAccount({ paymentHistory })] }).latePaymentEndDates,
        ).toEqual(["2027-01-31"]);
    });
});

describe("existing EMIs", () => {
    const carLoan = buildLoan("car", 8_000_00);

    test("are the declared total when it is above the report's", () => {
        expect(buildDeclaredApplicant([carLoan], 10_000_00, [carLoan]).existingEmis).toBe(
            10_000_00,
        );
    });

    test("are never below the report's total", () => {
        expect(buildDeclaredApplicant([carLoan], 0, [carLoan]).existingEmis).toBe(8_000_00);
    });

    test("rise with a loan opened after the declaration", () => {
        const accounts = [{ ...carLoan, openedOn: "2026-11-20" }];
        expect(buildDeclaredApplicant(accounts, 2_000_00, []).existingEmis).toBe(10_000_00);
    });

    test("count an older loan once when its report arrives after the declaration", () => {
        expect(buildDeclaredApplicant([carLoan], 10_000_00, []).existingEmis).toBe(10_000_00);
    });

    test("do not change when another bureau reports the same loan under another key", () => {
        const accounts = [{ ...carLoan, key: "other-key" }];
        expect(buildDeclaredApplicant(accounts, 10_000_00, [carLoan]).existingEmis).toBe(10_000_00);
    });

    test("fall with a loan closed after the declaration", () => {
        const accounts = [{ ...carLoan, isOpen: false }];
        expect(buildDeclaredApplicant(accounts, 10_000_00, [carLoan]).existingEmis).toBe(2_000_00);
    });

    test("leave out cards and guaranteed loans", () => {
        const accounts = [
            buildAccount(),
            buildLoan("guaranteed", 9_000_00, { ownership: "guarantor" }),
        ];
        expect(buildDeclaredApplicant(accounts, 0, []).existingEmis).toBe(0);
    });

    test("are unknown when a new loan reports no EMI", () => {
        const applicant = buildDeclaredApplicant([buildLoan("gold", null)], 5_000_00, []);
        expect(applicant.existingEmis).toBeNull();
        expect(findMissingInput(applicant)).toBe("emis");
    });

    test("are known once a declaration covers that loan", () => {
        const accounts = [buildLoan("gold", null)];
        expect(buildDeclaredApplicant(accounts, 5_000_00, accounts).existingEmis).toBe(5_000_00);
    });
});
