import type { CreditAccount, CreditReport } from "@seedhi/core/api/creditReport";
import type { PullOutcome } from "@seedhi/core/api/score";
import { PAISE_PER_RUPEE, sumAmounts } from "@seedhi/core/rules/money";
import { calculateFactors } from "@seedhi/core/rules/score/factors";
import { isLateMonth } from "@seedhi/core/rules/score/paymentHistory";
import { listOpenCards, listOpenCardsWithLimit } from "@seedhi/core/rules/score/utilisation";
import { PartnerError } from "../../platform/partnerHttp";
import type { BureauFile } from "./bureauClient";
import {
    CIBIL_CALLS,
    getSuccessBody,
    readChallenge,
    readEnvelope,
    readOfferStatus,
    readVerificationStatus,
    type CibilReply,
} from "./cibil/replies";
import { readCibilReport } from "./cibil/report";
import { classifyMissingFile, readExperianReply } from "./experian/replies";
import { readExperianReport } from "./experian/report";
import { parseJsonReply } from "./wireValues";

interface Reading {
    /** `pending` marks a step that another call follows. */
    outcome: PullOutcome;
    reportDate?: string | null;
    report?: CreditReport;
}

const OFFER_OUTCOMES = {
    ready: "pending",
    in_progress: "pending",
    no_file: "no_file",
    needs_demographics: "needs_verification",
} as const;

function sumRupees(
    accounts: CreditAccount[],
    field: "balance" | "creditLimit" | "overdueAmount",
): number {
    return sumAmounts(accounts.map((account) => account[field] ?? 0)) / PAISE_PER_RUPEE;
}

function listOpenAccounts({ accounts }: CreditReport): CreditAccount[] {
    return accounts.filter(({ isOpen }) => isOpen);
}

const FIGURES: Record<string, (report: CreditReport) => number | null> = {
    accounts: ({ accounts }) => accounts.length,
    openAccounts: (report) => listOpenAccounts(report).length,
    openCards: ({ accounts }) => listOpenCards(accounts).length,
    cardBalance: ({ accounts }) => sumRupees(listOpenCards(accounts), "balance"),
    cardBalanceWithLimit: ({ accounts }) => sumRupees(listOpenCardsWithLimit(accounts), "balance"),
    cardLimit: ({ accounts }) => sumRupees(listOpenCardsWithLimit(accounts), "creditLimit"),
    utilisationPct: (report) => calculateFactors(report).utilisationPct,
    oldestAccountMonths: (report) => calculateFactors(report).creditAgeMonths,
    enquiries6m: (report) => calculateFactors(report).enquiries6m,
    monthsReported: (report) => calculateFactors(report).paymentHistory.monthsReported,
    monthsLate: (report) => calculateFactors(report).paymentHistory.monthsLate,
    monthsLateByClassOnly: ({ accounts }) =>
        accounts
            .flatMap(({ paymentHistory }) => paymentHistory)
            .filter((month) => month.daysPastDue === null && isLateMonth(month)).length,
    overdueTotal: ({ accounts }) => sumRupees(accounts, "overdueAmount"),
    overdueOpen: (report) => sumRupees(listOpenAccounts(report), "overdueAmount"),
};

function classifyReport({
    reportDate,
    file,
}: {
    reportDate: string | null;
    file: BureauFile | null;
}): Reading {
    if (!file) return { outcome: "no_file", reportDate };
    const { report } = file;
    return { outcome: report.score === null ? "too_new" : "scored", reportDate, report };
}

function classifyCibilReply(reply: CibilReply): Reading {
    if (reply.call === "FulfillOffer") return { outcome: OFFER_OUTCOMES[readOfferStatus(reply)] };
    if (reply.call === "GetCustomerAssets")
        return classifyReport(readCibilReport(getSuccessBody(reply)));

    const status = readVerificationStatus(reply);
    if (status === "passed") return { outcome: "pending" };
    if (status === "failed") return { outcome: "identity_mismatch" };
    // Throws for a question that the app could not ask.
    if (reply.call === "GetAuthenticationQuestions") readChallenge(reply);
    return { outcome: "needs_verification" };
}

function classifyReply(text: string): Reading & { format: string } {
    if (text.trimStart().startsWith("<")) {
        return { format: "experian_xml", ...classifyReport(readExperianReport(text)) };
    }

    const json = parseJsonReply(text);
    const keys = Object.keys(json ?? {});
    const call = CIBIL_CALLS.find((name) => keys.includes(`${name}Response`));
    if (call) return { format: "cibil_consumer", ...classifyCibilReply(readEnvelope(call, json)) };
    if (!keys.includes("errorString") && !keys.includes("showHtmlReportForCreditReport")) {
        throw new PartnerError(
            "Reply is in neither the CIBIL consumer nor the Experian ECV format",
        );
    }

    const reply = readExperianReply(json);
    const reading = reply.reportDate
        ? classifyReport(reply)
        : { outcome: classifyMissingFile(reply) };
    return { format: "experian_escaped_xml", ...reading };
}

/** Reads the body of any bureau reply with the adapters' own readers. Amounts are in rupees. */
export function describeSavedReply(text: string): Record<string, string | number | null> {
    const { format, outcome, reportDate = null, report } = classifyReply(text);
    const figures = Object.entries(FIGURES).map(
        ([name, calculateFigure]) => [name, report ? calculateFigure(report) : null] as const,
    );
    return {
        format,
        outcome,
        score: report?.score ?? null,
        reportDate,
        ...Object.fromEntries(figures),
    };
}
