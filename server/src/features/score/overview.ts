import type { Bureau } from "@seedhi/core/api/creditReport";
import { ApiError } from "@seedhi/core/api/errors";
import type { BureauScore, PullOutcome, ScoreOverview } from "@seedhi/core/api/score";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { createBatchReader } from "../../platform/batchReader";
import { matchActiveConsents } from "../consents/service";
import { consents } from "../consents/tables";
import { selectRefreshable } from "./requestPulls";
import { decryptSession } from "./states";
import { bureauStates, type ScoreSummary } from "./tables";

const EMPTY_SUMMARY: ScoreSummary = {
    snapshotId: null,
    score: null,
    fetchedAt: null,
    change: null,
    factors: null,
    history: [],
};

/** Among bureaus with no score. "No history" leads only when no other bureau may still have one. */
const OUTCOME_PRECEDENCE: PullOutcome[] = [
    "pending",
    "needs_verification",
    "unavailable",
    "too_new",
    "identity_mismatch",
    "no_file",
    "not_requested",
];

function prepareStatesQuery({ db }: Context) {
    const { userId, bureau, outcome, isPending, nextRefreshAt, summary } = bureauStates;
    return db
        .select({
            userId,
            bureau,
            outcome,
            isPending,
            nextRefreshAt,
            summary,
            encryptedSession: sql<Buffer | null>`case when ${outcome} = 'needs_verification' then ${bureauStates.encryptedSession} end`,
            consentExpiresAt: consents.expiresAt,
        })
        .from(bureauStates)
        .leftJoin(
            consents,
            and(
                eq(consents.userId, userId),
                matchActiveConsents("bureau_pull", sql.placeholder("now")),
            ),
        )
        .where(sql`${userId} = any(${sql.placeholder("userIds")})`)
        .prepare("bureau_states_by_user");
}

type StateRow = Awaited<ReturnType<ReturnType<typeof prepareStatesQuery>["execute"]>>[number];

function getOutcome(state: StateRow | undefined): PullOutcome {
    if (state?.isPending) return "pending";
    if (state?.outcome) return state.outcome;
    if (!state?.summary) return "not_requested";
    return state.summary.score === null ? "too_new" : "scored";
}

function describeBureau(
    context: Context,
    bureau: Bureau,
    state: StateRow | undefined,
): BureauScore {
    const outcome = getOutcome(state);
    const session = state && outcome === "needs_verification" ? decryptSession(context, state) : {};
    return {
        bureau,
        outcome,
        nextRefreshAt: state?.nextRefreshAt?.toISOString() ?? null,
        challenge: session.challenge ?? null,
        ...(state?.summary ?? EMPTY_SUMMARY),
    };
}

/** The lowest rank leads, and CIBIL wins a tie. */
function getRank(state: StateRow | undefined): number {
    const hasScore = typeof state?.summary?.score === "number";
    // Otherwise Experian's score would show for a moment and then be replaced by CIBIL's.
    const isFirstCibilPull = state?.bureau === "cibil" && state.isPending && state.outcome === null;
    return hasScore || isFirstCibilPull ? -1 : OUTCOME_PRECEDENCE.indexOf(getOutcome(state));
}

function buildOverview(context: Context, rows: StateRow[]): ScoreOverview {
    const entries = [...context.partners.bureaus.keys()].map((bureau) => ({
        bureau,
        state: rows.find((row) => row.bureau === bureau),
    }));
    const [leadingBureau, ...otherBureaus] = entries
        .sort((a, b) => getRank(a.state) - getRank(b.state))
        .map(({ bureau, state }) => describeBureau(context, bureau, state));
    if (!leadingBureau)
        throw new ApiError("service_unavailable", { detail: "No bureau is configured" });

    const consentExpiresAt = rows[0]?.consentExpiresAt?.toISOString() ?? null;
    const canRefresh =
        consentExpiresAt !== null && selectRefreshable(entries, context.clock.now()).length > 0;
    return { ...leadingBureau, otherBureaus, consentExpiresAt, canRefresh };
}

export async function getScoreOverview(context: Context, userId: string): Promise<ScoreOverview> {
    const parameters = { userIds: [userId], now: context.clock.now() };
    return buildOverview(context, await prepareStatesQuery(context).execute(parameters));
}

/** Like `getScoreOverview`, with one query for all the requests that arrive together. */
export function createOverviewReader(context: Context): (userId: string) => Promise<ScoreOverview> {
    const query = prepareStatesQuery(context);
    const readRows = createBatchReader(async (userIds) => {
        const rowsByUser = new Map(userIds.map((userId) => [userId, [] as StateRow[]]));
        const rows = await query.execute({ userIds, now: context.clock.now() });
        for (const row of rows) rowsByUser.get(row.userId)?.push(row);
        return rowsByUser;
    });
    return async (userId) => buildOverview(context, (await readRows(userId)) ?? []);
}
