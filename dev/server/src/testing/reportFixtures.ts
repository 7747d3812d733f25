import type { CreditAccount, CreditEnquiry, CreditReport } from "@seedhi/core/api/creditReport";

/** An open credit card with a ₹1,00,000 limit, no balance and no payment history. */
export function buildAccount(overrides: Partial<CreditAccount> = {}): CreditAccount {
    return {
        key: "account-1",
        lenderName: "Nilgiri Bank",
        numberSuffix: "4417",
        type: "credit_card",
        group: "credit_card",
        ownership: "sole",
        isOpen: true,
        adverseStatuses: [],
        openedOn: "2020-01-08",
        closedOn: null,
        reportedOn: "2026-12-31",
        creditLimit: 1_00_000_00,
        highCredit: null,
        balance: 0,
        overdueAmount: 0,
        emi: null,
        interestRatePct: null,
        writtenOffAmount: null,
        settlementAmount: null,
        paymentHistory: [],
        ...overrides,
    };
}

export function buildEnquiry(overrides: Partial<CreditEnquiry> = {}): CreditEnquiry {
    return {
        key: "enquiry-1",
        lenderName: "Nilgiri Bank",
        enquiredOn: "2026-12-15",
        purpose: "credit_card",
        amount: null,
        ...overrides,
    };
}

/** A CIBIL report with one card, dated on the test clock's first day. */
export function buildReport(overrides: Partial<CreditReport> = {}): CreditReport {
    return {
        bureau: "cibil",
        reportDate: "2027-01-08",
        score: 720,
        accounts: [buildAccount()],
        enquiries: [],
        unlistedEnquiryCount: null,
        ...overrides,
    };
}
