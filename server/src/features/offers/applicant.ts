import type { CreditReport } from "@seedhi/core/api/creditReport";
import type { Applicant } from "@seedhi/core/api/eligibility";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { buildApplicant } from "@seedhi/core/rules/eligibility/applicant";
import type { Context } from "../../context";
import { getUser } from "../profile/users";
import { getScoreOverview } from "../score/overview";
import { listBureauPulls } from "../score/pullLog";
import { findLatestSnapshot } from "../score/snapshots";
import { findDeclaration } from "./incomeProfile";

/** A bureau's answer that it has no file counts as an empty report: no loans and no enquiries. */
async function findLatestReport(
    context: Context,
    userId: string,
): Promise<CreditReport | undefined> {
    const snapshot = await findLatestSnapshot(context, userId);
    if (snapshot) return snapshot.report;

    const { outcome, bureau } = await getScoreOverview(context, userId);
    if (outcome !== "no_file") return undefined;
    const pulls = await listBureauPulls(context, userId);
    const latestPull = pulls.find((pull) => pull.outcome === "no_file");
    if (!latestPull) return undefined;
    const reportDate = getIndianDate(latestPull.requestedAt);
    return {
        bureau,
        reportDate,
        score: null,
        accounts: [],
        enquiries: [],
        unlistedEnquiryCount: null,
    };
}

export async function getApplicant(context: Context, userId: string): Promise<Applicant> {
    const { profile } = await getUser(context, userId);
    const report = await findLatestReport(context, userId);
    const declaration = await findDeclaration(context, userId);
    return buildApplicant({ profile, report, declaration }, getIndianDate(context.clock.now()));
}
