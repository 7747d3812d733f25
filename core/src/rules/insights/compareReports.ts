import { CHANGE_CODES, type ReportChange } from "../../api/changes";
import type { CreditEnquiry, CreditReport } from "../../api/creditReport";
import { isInEnquiryWindow, listRecentEnquiries } from "../score/enquiryWindow";
import { listOpenCards } from "../score/utilisation";
import { compareAccounts } from "./compareAccounts";
import { summarizeEnquiry } from "./enquirySummary";
import { matchEnquiries } from "./matchAccounts";
import { calculateWholePct } from "./payDown";
import { createChange } from "./reportChange";

function calculateReportPct({ accounts }: CreditReport): number | null {
    return calculateWholePct(listOpenCards(accounts));
}

function compareUtilisation(previous: CreditReport, current: CreditReport): ReportChange[] {
    const [from, to] = [calculateReportPct(previous), calculateReportPct(current)];
    if (from === null || to === null || from === to) return [];
    return [createChange(to > from ? "utilisation_rose" : "utilisation_fell", { from, to })];
}

function countRecentEnquiries(report: CreditReport): number {
    return report.unlistedEnquiryCount ?? listRecentEnquiries(report).length;
}

function compareEnquiryCounts(previous: CreditReport, current: CreditReport): ReportChange[] {
    const [from, to] = [countRecentEnquiries(previous), countRecentEnquiries(current)];
    if (from === to) return [];
    const change = createChange("enquiry_count_changed", { from, to });
    return [{ ...change, effect: to > from ? "hurts" : "helps" }];
}

function describeEnquiries(code: ReportChange["code"], enquiries: CreditEnquiry[]): ReportChange[] {
    return enquiries.map((enquiry) => ({
        enquiry: summarizeEnquiry(enquiry),
        ...createChange(code),
    }));
}

function compareEnquiries(previous: CreditReport, current: CreditReport): ReportChange[] {
    if (previous.unlistedEnquiryCount || current.unlistedEnquiryCount) {
        return compareEnquiryCounts(previous, current);
    }
    const isCounted = ({ enquiredOn }: CreditEnquiry) =>
        isInEnquiryWindow(enquiredOn, current.reportDate);
    const { leftOnly, rightOnly } = matchEnquiries(previous.enquiries, current.enquiries);
    const agedOut = listRecentEnquiries(previous).filter((enquiry) => !isCounted(enquiry));
    return [
        ...describeEnquiries("enquiry_added", rightOnly.filter(isCounted)),
        ...describeEnquiries("enquiry_removed", leftOnly.filter(isCounted)),
        ...describeEnquiries("enquiry_aged_out", agedOut),
    ];
}

/** Groups by code first, so that only the changes of one code are sorted against each other. */
function orderBySignificance(changes: ReportChange[]): ReportChange[] {
    const changesByCode = new Map(CHANGE_CODES.map((code) => [code, [] as ReportChange[]]));
    for (const change of changes) changesByCode.get(change.code)?.push(change);
    return [...changesByCode.values()].flatMap((group) =>
        group.sort((a, b) => (b.values.difference ?? 0) - (a.values.difference ?? 0)),
    );
}

/** Lists what differs between two reports of one bureau, the most significant change first. */
export function compareReports(previous: CreditReport, current: CreditReport): ReportChange[] {
    return orderBySignificance([
        ...compareAccounts(previous.accounts, current.accounts),
        ...compareUtilisation(previous, current),
        ...compareEnquiries(previous, current),
    ]);
}

export function isScoreChangeUnexplained(scoreChange: number, changes: ReportChange[]): boolean {
    const expectedEffect = scoreChange > 0 ? "helps" : "hurts";
    return scoreChange !== 0 && !changes.some(({ effect }) => effect === expectedEffect);
}
