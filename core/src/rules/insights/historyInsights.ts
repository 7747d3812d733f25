import type { CreditAccount } from "../../api/creditReport";
import type { Insight } from "../../api/insights";
import type { ScoreFactors } from "../../api/score";
import { addCalendarMonths } from "../calendar";
import { summarizeAccount } from "../score/factorEvidence";
import { rateFactor } from "../score/factorRating";
import { listOpenCards } from "../score/utilisation";
import { isBorrower, isInGoodStanding } from "./accountStanding";
import { findOldest } from "./findOldest";
import { createInsight } from "./insight";
import type { ReportView } from "./reportView";
import { MONTHS_TO_FIRST_SCORE } from "./starterPath";

const MAX_THIN_FILE_ACCOUNTS = 2;

function listOwnAccounts({ accounts, disownedKeys }: ReportView): CreditAccount[] {
    return accounts.filter((account) => isBorrower(account) && !disownedKeys.has(account.key));
}

function findFileAgeInsight(view: ReportView, factors: ScoreFactors): Insight | undefined {
    const firstAccount = findOldest(view.accounts);
    if (!firstAccount || view.disownedKeys.has(firstAccount.key)) return undefined;

    const firstScoreOn = addCalendarMonths(firstAccount.openedOn, MONTHS_TO_FIRST_SCORE);
    if (view.score === null && firstScoreOn > view.reportDate) {
        const account = summarizeAccount(firstAccount);
        return createInsight("awaiting_score", { account, values: { date: firstScoreOn } });
    }
    const rating = rateFactor("credit_age", factors);
    if (rating === "fair") return undefined;
    return createInsight(rating === "good" ? "long_history" : "young_file", {
        values: { date: firstAccount.openedOn },
    });
}

function findOldestCardInsight(view: ReportView): Insight | undefined {
    const card = findOldest(listOpenCards(listOwnAccounts(view)));
    if (!card || !isInGoodStanding(card) || view.score === null) return undefined;
    return createInsight("oldest_card", {
        account: summarizeAccount(card),
        values: { date: card.openedOn },
    });
}

function isUnsecured({ group, type }: CreditAccount): boolean {
    return group === "unsecured_loan" || type === "credit_card";
}

function findMixInsight(view: ReportView): Insight | undefined {
    const openAccounts = listOwnAccounts(view).filter(({ isOpen }) => isOpen);
    const count = openAccounts.length;
    const isFileClean = view.accounts.every(isInGoodStanding);
    if (count === 0) return createInsight("no_open_account");
    if (count > 1 && openAccounts.every(isUnsecured))
        return createInsight("unsecured_mix", { values: { count } });
    const groupCount = new Set(openAccounts.map(({ group }) => group)).size;
    return isFileClean && groupCount > 1
        ? createInsight("varied_mix", { values: { count } })
        : undefined;
}

function findThinFileInsight({ accounts, score }: ReportView): Insight | undefined {
    if (score === null || accounts.length > MAX_THIN_FILE_ACCOUNTS) return undefined;
    return createInsight("thin_file", { values: { count: accounts.length } });
}

/** The insights on credit age and mix. */
export function listHistoryInsights(view: ReportView, factors: ScoreFactors): Insight[] {
    return [
        findFileAgeInsight(view, factors),
        findOldestCardInsight(view),
        findMixInsight(view),
        findThinFileInsight(view),
    ].filter((insight) => insight !== undefined);
}
