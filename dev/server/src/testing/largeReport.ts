import type { CreditAccount, CreditReport, PaymentMonth } from "@seedhi/core/api/creditReport";
import { addCalendarDays, addCalendarMonths } from "@seedhi/core/rules/calendar";
import { buildAccount, buildEnquiry, buildReport } from "./reportFixtures";

const HISTORY_MONTH_COUNT = 36;
const LENDER_NAMES = ["Nilgiri Bank", "Konark Card Services", "Tapti Finance Ltd", "Bank of Palar"];

const LOAN: Partial<CreditAccount> = {
    type: "personal_loan",
    group: "unsecured_loan",
    creditLimit: null,
    highCredit: 5_00_000_00,
    emi: 11_122_00,
    interestRatePct: 12,
};

const ACCOUNT_VARIANTS: Partial<CreditAccount>[] = [
    { highCredit: 92_000_00 },
    LOAN,
    { ...LOAN, type: "home_loan", group: "secured_loan", ownership: "joint" },
    { ...LOAN, type: "consumer_loan", isOpen: false, closedOn: "2026-12-15", balance: 0 },
    { overdueAmount: 4_200_00 },
    { ...LOAN, type: "vehicle_loan", group: "secured_loan" },
    { ...LOAN, adverseStatuses: ["written_off"], writtenOffAmount: 18_000_00 },
];

function buildPaymentHistory(accountIndex: number): PaymentMonth[] {
    const lateMonthIndex = accountIndex % 3 === 1 ? accountIndex % HISTORY_MONTH_COUNT : null;
    return Array.from({ length: HISTORY_MONTH_COUNT }, (_, index) => ({
        month: addCalendarMonths("2026-12-01", -index).slice(0, 7),
        daysPastDue: index === lateMonthIndex ? 30 * (1 + (accountIndex % 4)) : 0,
        assetClass: null,
    }));
}

/** A report of varied accounts with 36 months of payments each. `seed` varies the balances. */
export function buildLargeReport(accountCount: number, seed = 0): CreditReport {
    const accounts = Array.from({ length: accountCount }, (_, index) =>
        buildAccount({
            key: `account-${index}`,
            lenderName: LENDER_NAMES[index % LENDER_NAMES.length],
            numberSuffix: String(7000 + index),
            openedOn: addCalendarMonths("2023-06-12", -index),
            balance: (20_000 + ((index * 7919 + seed * 613) % 60_000)) * 100,
            paymentHistory: buildPaymentHistory(index),
            ...ACCOUNT_VARIANTS[index % ACCOUNT_VARIANTS.length],
        }),
    );
    const enquiries = Array.from({ length: Math.ceil(accountCount / 4) }, (_, index) =>
        buildEnquiry({
            key: `enquiry-${index}`,
            lenderName: LENDER_NAMES[index % LENDER_NAMES.length],
            enquiredOn: addCalendarDays("2026-12-15", -40 * index),
            amount: 2_50_000_00,
        }),
    );
    return buildReport({ accounts, enquiries });
}
