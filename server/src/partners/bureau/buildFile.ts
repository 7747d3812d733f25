import { hash } from "node:crypto";
import type { CreditAccount, CreditEnquiry, CreditReport } from "@seedhi/core/api/creditReport";
import { MAX_SCORE, MIN_SCORE } from "@seedhi/core/rules/score/scoreBand";
import { PartnerError } from "../../platform/partnerHttp";
import type { BureauFile, FileHolder } from "./bureauClient";
import { formatLenderName } from "./lenderName";

const KEY_LENGTH = 12;

/** An account with the bureau's codes decoded and its values otherwise as reported. */
export interface ReportedAccount extends Omit<
    CreditAccount,
    "key" | "numberSuffix" | "balance" | "overdueAmount"
> {
    accountNumber: string | null;
    balance: number | null;
    overdueAmount: number | null;
}

interface ReportedFile extends Pick<
    CreditReport,
    "bureau" | "reportDate" | "unlistedEnquiryCount"
> {
    /** Null when the score element is empty, and undefined when the reply has no such element. */
    scoreText: string | null | undefined;
    accounts: ReportedAccount[];
    enquiries: Omit<CreditEnquiry, "key">[];
    holder: FileHolder;
}

function readScore({ scoreText, accounts }: ReportedFile): number | null {
    if (scoreText === null && accounts.length > 0) return null;
    // CIBIL pads its "no history" marker as 000-1.
    if (!scoreText || !/^(0*-)?\d+$/.test(scoreText)) {
        throw new PartnerError("Bureau report has neither a score nor a no-score marker");
    }
    const score = Number(scoreText);
    return score >= MIN_SCORE && score <= MAX_SCORE ? score : null;
}

function normalizeAccount({
    accountNumber,
    ...account
}: ReportedAccount): Omit<CreditAccount, "key"> {
    const adverseStatuses = new Set(account.adverseStatuses);
    if (account.writtenOffAmount) adverseStatuses.add("written_off");
    if (account.settlementAmount) adverseStatuses.add("settled");
    const numberSuffix = (accountNumber ?? "").replace(/[^a-z\d]/gi, "").slice(-4);

    return {
        ...account,
        lenderName: formatLenderName(account.lenderName),
        numberSuffix: /^X*$/i.test(numberSuffix) ? null : numberSuffix,
        adverseStatuses: [...adverseStatuses].sort(),
        // Lenders report 0 for a limit or an EMI that they do not disclose.
        creditLimit: account.creditLimit || null,
        emi: account.emi || null,
        balance: account.balance ?? 0,
        overdueAmount: account.overdueAmount ?? 0,
        paymentHistory: account.paymentHistory
            .filter(({ daysPastDue, assetClass }) => daysPastDue !== null || assetClass !== null)
            .sort((a, b) => b.month.localeCompare(a.month)),
    };
}

/** Rows with equal identifying values get the suffixes `-2`, `-3` and so on. */
function assignKeys<Row>(
    rows: Row[],
    getIdentity: (row: Row) => unknown[],
): (Row & { key: string })[] {
    const occurrenceCounts = new Map<string, number>();
    return rows.map((row) => {
        const digest = hash("sha256", JSON.stringify(getIdentity(row))).slice(0, KEY_LENGTH);
        const occurrence = (occurrenceCounts.get(digest) ?? 0) + 1;
        occurrenceCounts.set(digest, occurrence);
        return { ...row, key: occurrence === 1 ? digest : `${digest}-${occurrence}` };
    });
}

/** Applies the rules that both bureaus share. Returns null for a file with no account or score. */
export function buildFile(reported: ReportedFile): BureauFile | null {
    const { bureau, reportDate, unlistedEnquiryCount, holder } = reported;
    const score = readScore(reported);
    if (score === null && reported.accounts.length === 0) return null;

    const accounts = assignKeys(
        reported.accounts.map(normalizeAccount),
        ({ lenderName, numberSuffix, type, openedOn }) => [
            lenderName,
            numberSuffix,
            type,
            openedOn,
        ],
    );
    const enquiries = assignKeys(
        reported.enquiries.map((enquiry) => ({
            ...enquiry,
            lenderName: formatLenderName(enquiry.lenderName),
            amount: enquiry.amount || null,
        })),
        ({ lenderName, enquiredOn, purpose }) => [lenderName, enquiredOn, purpose],
    );
    return {
        report: { bureau, reportDate, score, accounts, enquiries, unlistedEnquiryCount },
        holder,
    };
}
