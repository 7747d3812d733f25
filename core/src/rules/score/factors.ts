import type { AccountGroup, CreditAccount, CreditReport } from "../../api/creditReport";
import type { ScoreFactors } from "../../api/score";
import { countCompletedMonths } from "../calendar";
import { listRecentEnquiries } from "./enquiryWindow";
import { isLateMonth } from "./paymentHistory";
import { calculateUtilisation } from "./utilisation";

function summarizePaymentHistory(accounts: CreditAccount[]): ScoreFactors["paymentHistory"] {
    const months = accounts.flatMap(({ paymentHistory }) => paymentHistory);
    const monthsReported = months.length;
    const monthsLate = months.filter(isLateMonth).length;
    const monthsOnTime = monthsReported - monthsLate;
    const onTimePct =
        monthsReported === 0 ? null : Math.floor((100 * monthsOnTime) / monthsReported);
    return { onTimePct, monthsReported, monthsLate };
}

/** Closed accounts count: a history starts with the first account ever opened. */
function calculateCreditAgeMonths({ accounts, reportDate }: CreditReport): number | null {
    const [earliestDate] = accounts.flatMap(({ openedOn }) => openedOn ?? []).sort();
    if (earliestDate === undefined) return null;
    return Math.max(0, countCompletedMonths(earliestDate, reportDate));
}

function countOpenAccounts(accounts: CreditAccount[], groups: AccountGroup[]): number {
    return accounts.filter(({ isOpen, group }) => isOpen && groups.includes(group)).length;
}

/** Computes the five factors from the report's rows, as of the report's date. */
export function calculateFactors(report: CreditReport): ScoreFactors {
    const { accounts } = report;
    return {
        paymentHistory: summarizePaymentHistory(accounts),
        utilisationPct: calculateUtilisation(accounts).utilisationPct,
        creditAgeMonths: calculateCreditAgeMonths(report),
        enquiries6m: report.unlistedEnquiryCount ?? listRecentEnquiries(report).length,
        mix: {
            cards: countOpenAccounts(accounts, ["credit_card"]),
            securedLoans: countOpenAccounts(accounts, ["secured_loan"]),
            unsecuredLoans: countOpenAccounts(accounts, ["unsecured_loan"]),
            other: countOpenAccounts(accounts, ["card_like", "unclassified"]),
        },
    };
}
