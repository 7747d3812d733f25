import type { Projection } from "@seedhi/core/api/simulations";
import { formatWholePercent } from "@seedhi/core/locales/describeFactor";

export function formatScoreRange({ projectedLow, projectedHigh }: Projection): string {
    return projectedLow === projectedHigh
        ? String(projectedLow)
        : `${projectedLow}–${projectedHigh}`;
}

function formatUtilisation(percent: number | null): string {
    return percent === null ? "–" : formatWholePercent(percent);
}

export function formatUtilisationMove(fromPct: number | null, toPct: number | null): string {
    if (fromPct === toPct) return formatUtilisation(fromPct);
    return `${formatUtilisation(fromPct)} → ${formatUtilisation(toPct)}`;
}
