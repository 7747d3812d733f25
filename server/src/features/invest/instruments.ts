import { ApiError } from "@seedhi/core/api/errors";
import {
    MAX_UNREVIEWED_YTM_PCT,
    type Instrument,
    type InstrumentReview,
} from "@seedhi/core/api/invest";
import { and, desc, eq, gt, isNotNull, lte, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { staffMembers } from "../staff/tables";
import { instrumentApprovals, instruments, type InstrumentTerms } from "./tables";

const ytmPct = sql`(${instruments.terms}->>'ytmPct')::numeric`;
const isOnOffer = or(
    lte(ytmPct, MAX_UNREVIEWED_YTM_PCT),
    isNotNull(instrumentApprovals.approvedAt),
);

export interface InstrumentRecord {
    id: string;
    terms: InstrumentTerms;
    isActive: boolean;
}

/** Returns active instruments, each with the approval of its current revision. */
async function selectInstruments(
    { db }: Context,
    ...conditions: (SQL | undefined)[]
): Promise<InstrumentReview[]> {
    const rows = await db
        .select({
            row: instruments,
            staffName: staffMembers.name,
            approvedAt: instrumentApprovals.approvedAt,
        })
        .from(instruments)
        .leftJoin(
            instrumentApprovals,
            and(
                eq(instrumentApprovals.instrumentId, instruments.id),
                eq(instrumentApprovals.revision, instruments.revision),
            ),
        )
        .leftJoin(staffMembers, eq(staffMembers.id, instrumentApprovals.staffId))
        .where(and(instruments.isActive, ...conditions))
        .orderBy(desc(ytmPct), instruments.id);

    return rows.map(({ row: { id, revision, terms }, staffName, approvedAt }) => ({
        instrument: { id, revision, ...terms },
        approval:
            staffName !== null && approvedAt !== null
                ? { staffName, approvedAt: approvedAt.toISOString() }
                : null,
    }));
}

function requireRevision([review]: InstrumentReview[], revision: number): Instrument {
    if (!review) throw new ApiError("not_found");
    if (review.instrument.revision !== revision) throw new ApiError("instrument_terms_changed");
    return review.instrument;
}

export async function listOfferedInstruments(context: Context): Promise<Instrument[]> {
    return (await selectInstruments(context, isOnOffer)).map(({ instrument }) => instrument);
}

export async function getOfferedInstrument(
    context: Context,
    id: string,
    revision: number,
): Promise<Instrument> {
    return requireRevision(
        await selectInstruments(context, isOnOffer, eq(instruments.id, id)),
        revision,
    );
}

export function listInstrumentReviews(context: Context): Promise<InstrumentReview[]> {
    return selectInstruments(context, gt(ytmPct, MAX_UNREVIEWED_YTM_PCT));
}

export async function approveInstrument(
    context: Context,
    staffId: string,
    instrumentId: string,
    revision: number,
): Promise<void> {
    requireRevision(await selectInstruments(context, eq(instruments.id, instrumentId)), revision);
    await context.db
        .insert(instrumentApprovals)
        .values({ instrumentId, revision, staffId, approvedAt: context.clock.now() })
        .onConflictDoNothing();
}

/** Changed terms get a new revision, which no earlier approval covers. */
export async function upsertInstruments(
    { db }: Context,
    records: InstrumentRecord[],
): Promise<void> {
    const terms = getExcludedValue(instruments.terms);
    const revision = sql`${instruments.revision} + case when ${instruments.terms} = ${terms} then 0 else 1 end`;
    for (const batch of splitIntoBatches(records)) {
        await db
            .insert(instruments)
            .values(batch.map((record) => ({ ...record, revision: 1 })))
            .onConflictDoUpdate({
                target: instruments.id,
                set: { terms, revision, isActive: getExcludedValue(instruments.isActive) },
            });
    }
}
