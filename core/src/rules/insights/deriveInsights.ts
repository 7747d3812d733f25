import { INSIGHT_CODES, type Insight, type SnapshotInsights } from "../../api/insights";
import { calculateFactors } from "../score/factors";
import { buildCreditPosition } from "./creditPosition";
import { listEnquiryInsights } from "./enquiryInsights";
import { listHistoryInsights } from "./historyInsights";
import { listPaymentInsights } from "./paymentInsights";
import type { ReportView } from "./reportView";
import { listUtilisationInsights } from "./utilisationInsights";

const SEVERITY_RANKS: Record<Insight["severity"], number> = { high: 0, med: 1, low: 2 };

function getRank({ severity, code, staleSince }: Insight): number {
    // A current overdue amount gains a late mark each month, so nothing is more urgent.
    if (code === "overdue" && staleSince === undefined) return -1;
    return SEVERITY_RANKS[severity] * INSIGHT_CODES.length + INSIGHT_CODES.indexOf(code);
}

/** Returns the report's insights, the most severe first and its strengths last. */
export function deriveInsights(view: ReportView): Insight[] {
    const factors = calculateFactors(view);
    return [
        ...listPaymentInsights(view, factors),
        ...listUtilisationInsights(view),
        ...listEnquiryInsights(view, factors),
        ...listHistoryInsights(view, factors),
    ]
        .map((insight) => ({ insight, rank: getRank(insight) }))
        .sort((a, b) => a.rank - b.rank)
        .map(({ insight }) => insight);
}

export function isPriorityInsight({ severity, code }: Insight): boolean {
    return severity !== "low" || code === "awaiting_score";
}

/** The most important step. A scored file with only minor notes leads with a strength instead. */
export function findTopInsight(insights: Insight[]): Insight | undefined {
    return (
        insights.find(isPriorityInsight) ??
        insights.find(({ isStrength }) => isStrength) ??
        insights[0]
    );
}

export function buildSnapshotInsights(view: ReportView): SnapshotInsights {
    const { bureau, reportDate } = view;
    return {
        bureau,
        reportDate,
        insights: deriveInsights(view),
        position: buildCreditPosition(view),
    };
}
