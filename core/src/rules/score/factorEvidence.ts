import type { CreditAccount, CreditReport } from "../../api/creditReport";
import type { AccountSummary, FactorEvidence } from "../../api/score";
import { getLastCountedDate, isInEnquiryWindow } from "./enquiryWindow";
import { calculateFactors } from "./factors";
import { isLateMonth } from "./paymentHistory";
import { calculateUtilisationPct, listOpenCards } from "./utilisation";

const MAX_DATE = "9999-12-31";

export function summarizeAccount(account: CreditAccount): AccountSummary {
    const { key, lenderName, numberSuffix, type, group, isOpen, openedOn } = account;
    return { key, lenderName, numberSuffix, type, group, isOpen, openedOn };
}

export function buildFactorEvidence(report: CreditReport): FactorEvidence {
    const { accounts, enquiries, reportDate } = report;
    return {
        reportDate,
        factors: calculateFactors(report),
        cards: listOpenCards(accounts)
            .sort((a, b) => b.balance - a.balance)
            .map((card) => ({
                ...summarizeAccount(card),
                balance: card.balance,
                creditLimit: card.creditLimit,
                utilisationPct: calculateUtilisationPct(card.balance, card.creditLimit),
            })),
        lateAccounts: accounts
            .map((account) => ({
                ...summarizeAccount(account),
                lateMonths: account.paymentHistory.filter(isLateMonth),
            }))
            .filter(({ lateMonths }) => lateMonths.length > 0),
        accounts: accounts
            .map(summarizeAccount)
            .sort((a, b) => (a.openedOn ?? MAX_DATE).localeCompare(b.openedOn ?? MAX_DATE)),
        enquiries: enquiries
            .map(({ key, lenderName, enquiredOn }) => ({
                key,
                lenderName,
                enquiredOn,
                isCounted: isInEnquiryWindow(enquiredOn, reportDate),
                countsUntil: getLastCountedDate(enquiredOn),
            }))
            .sort((a, b) => b.enquiredOn.localeCompare(a.enquiredOn)),
    };
}
