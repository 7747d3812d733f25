import type { Insight } from "../../api/insights";
import type { ScoreFactors } from "../../api/score";
import { listRecentEnquiries } from "../score/enquiryWindow";
import { rateFactor } from "../score/factorRating";
import { summarizeEnquiry } from "./enquirySummary";
import { createInsight } from "./insight";
import type { ReportView } from "./reportView";

export function listEnquiryInsights(view: ReportView, factors: ScoreFactors): Insight[] {
    const count = factors.enquiries6m;
    const rating = rateFactor("enquiries", factors);
    if (rating === "good") return [createInsight("few_enquiries", { values: { count } })];

    const severity = rating === "poor" ? "high" : "med";
    const enquiries = listRecentEnquiries(view)
        .map(summarizeEnquiry)
        .sort((a, b) => (a.enquiredOn < b.enquiredOn ? -1 : 1));
    // Once the second newest leaves the window, only one enquiry still counts.
    const date = enquiries.at(-2)?.leavesOn;
    if (date === undefined)
        return [createInsight("enquiries_unlisted", { severity, values: { count } })];
    return [createInsight("enquiries_clustered", { severity, values: { count, date }, enquiries })];
}
