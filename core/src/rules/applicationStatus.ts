import type { ApplicationFlag, ApplicationStatus, LenderStatus } from "../api/applications";
import type { ProductCategory } from "../api/lenders";

const CARD_STAGES: ApplicationStatus[] = ["submitted", "under_review", "approved"];
const LOAN_STAGES: ApplicationStatus[] = [...CARD_STAGES, "disbursed"];

interface ApplicationState {
    status: ApplicationStatus;
    category: ProductCategory;
}

export interface LenderEventEffect {
    status: ApplicationStatus;
    isOnTimeline: boolean;
    /** Set when staff must follow up with the lender. */
    flag?: ApplicationFlag;
}

/** The stages that a successful application has yet to reach. Empty once it has ended. */
export function listRemainingStages({ status, category }: ApplicationState): ApplicationStatus[] {
    if (status === "rejected" || status === "withdrawn") return [];
    const stages = category === "card" ? CARD_STAGES : LOAN_STAGES;
    return status === "draft" ? stages : stages.slice(stages.indexOf(status) + 1);
}

export function isApplicationOpen(application: ApplicationState): boolean {
    return listRemainingStages(application).length > 0;
}

export function canWithdraw(status: ApplicationStatus): boolean {
    return status === "submitted" || status === "under_review";
}

/** Events may skip stages and arrive in any order. The status never moves back. */
export function resolveLenderEvent(
    application: ApplicationState,
    reportedStatus: LenderStatus,
): LenderEventEffect {
    const { status, category } = application;
    const ignored = { status, isOnTimeline: false };
    const applied = { status: reportedStatus, isOnTimeline: true };
    if (reportedStatus === status) return ignored;
    if (reportedStatus === "disbursed" && category === "card") return ignored;
    if (canWithdraw(status)) return applied;
    if (reportedStatus === "under_review") return ignored;

    if (status === "withdrawn") {
        if (reportedStatus === "rejected") return ignored;
        return reportedStatus === "approved"
            ? { status, isOnTimeline: true, flag: "approved_after_withdrawal" }
            : { ...applied, flag: "disbursed_after_withdrawal" };
    }
    if (status === "rejected" || reportedStatus === "rejected") {
        return { ...ignored, flag: "conflicting_decisions" };
    }
    return reportedStatus === "disbursed" ? applied : ignored;
}
