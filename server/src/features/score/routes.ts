import {
    answerChallengeEndpoint,
    getFactorEvidenceEndpoint,
    getScoreEndpoint,
    refreshScoreEndpoint,
} from "@seedhi/core/api/score";
import { buildFactorEvidence } from "@seedhi/core/rules/score/factorEvidence";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { createOverviewReader } from "./overview";
import { requestRefresh } from "./requestPulls";
import { getSnapshot } from "./snapshots";
import { answerChallenge } from "./verification";

export function registerScoreRoutes(router: Router, context: Context): void {
    const readOverview = createOverviewReader(context);

    router.addRoute(getScoreEndpoint, async ({ userId, reply }) => {
        const overview = await readOverview(userId);
        // The overview has no codec fields, so the busiest route can skip the schema's encoder.
        reply.type("application/json; charset=utf-8");
        return Buffer.from(JSON.stringify(overview));
    });
    router.addRoute(refreshScoreEndpoint, async ({ userId }) => {
        await requestRefresh(context, userId);
        return readOverview(userId);
    });
    router.addRoute(answerChallengeEndpoint, async ({ userId, body }) => {
        await answerChallenge(context, { userId, bureau: body.bureau }, body.answer);
        return readOverview(userId);
    });
    router.addRoute(getFactorEvidenceEndpoint, async ({ userId, params }) => {
        const { report } = await getSnapshot(context, userId, params.id);
        return buildFactorEvidence(report);
    });
}
