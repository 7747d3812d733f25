import { deflateSync, inflateSync } from "node:zlib";
import type { Bureau, CreditReport } from "@seedhi/core/api/creditReport";
import { ApiError } from "@seedhi/core/api/errors";
import { and, desc, eq, lt, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
import type { Database } from "../../platform/database";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { scoreSnapshots } from "./tables";

type SnapshotRow = typeof scoreSnapshots.$inferSelect;

export interface Snapshot extends Omit<SnapshotRow, "encryptedReport"> {
    report: CreditReport;
}

/** Compresses first, because PostgreSQL cannot compress ciphertext. */
export function encryptReport({ cipher }: Context, userId: string, report: CreditReport): Buffer {
    return cipher.encrypt(deflateSync(JSON.stringify(report)), `report:${userId}`);
}

export function decodeSnapshot(
    { cipher }: Context,
    { encryptedReport, ...row }: SnapshotRow,
): Snapshot {
    const json = inflateSync(cipher.decrypt(encryptedReport, `report:${row.userId}`)).toString();
    return { ...row, report: JSON.parse(json) as CreditReport };
}

const matchesBureau = eq(scoreSnapshots.bureau, sql.placeholder("bureau"));

function selectNewestRow(db: Database, ...conditions: SQL[]) {
    return db
        .select()
        .from(scoreSnapshots)
        .where(and(eq(scoreSnapshots.userId, sql.placeholder("userId")), ...conditions))
        .orderBy(desc(scoreSnapshots.fetchedAt))
        .limit(1);
}

const getSnapshotQuery = definePreparedQuery("snapshot_by_id", (db) =>
    selectNewestRow(db, eq(scoreSnapshots.id, sql.placeholder("snapshotId"))),
);
const getLatestQuery = definePreparedQuery("latest_snapshot", (db) =>
    selectNewestRow(db, matchesBureau),
);
const getPreviousQuery = definePreparedQuery("previous_snapshot", (db) =>
    selectNewestRow(db, matchesBureau, lt(scoreSnapshots.fetchedAt, sql.placeholder("fetchedAt"))),
);

async function listLatestRows({ db, partners }: Context, userId: string): Promise<SnapshotRow[]> {
    const rows: SnapshotRow[] = [];
    for (const bureau of partners.bureaus.keys()) {
        rows.push(...(await getLatestQuery(db).execute({ userId, bureau })));
    }
    // CIBIL is listed first, and the stable sort keeps it there unless it has no score.
    return rows.sort((a, b) => Number(a.score === null) - Number(b.score === null));
}

/** The latest snapshot of each configured bureau, the leading bureau first. */
export async function listLatestSnapshots(context: Context, userId: string): Promise<Snapshot[]> {
    const rows = await listLatestRows(context, userId);
    return rows.map((row) => decodeSnapshot(context, row));
}

/** `bureau` defaults to the leading one: CIBIL where it has a score. */
export async function findLatestSnapshot(
    context: Context,
    userId: string,
    bureau?: Bureau,
): Promise<Snapshot | undefined> {
    const [row] = bureau
        ? await getLatestQuery(context.db).execute({ userId, bureau })
        : await listLatestRows(context, userId);
    return row && decodeSnapshot(context, row);
}

/** Throws `not_found` unless the snapshot belongs to `userId`. */
export async function getSnapshot(
    context: Context,
    userId: string,
    snapshotId: string,
): Promise<Snapshot> {
    const [row] = await getSnapshotQuery(context.db).execute({ userId, snapshotId });
    if (!row) throw new ApiError("not_found");
    return decodeSnapshot(context, row);
}

/** The snapshot of the same user and bureau that precedes the given one. */
export async function findPreviousSnapshot(
    context: Context,
    { userId, bureau, fetchedAt }: Snapshot,
): Promise<Snapshot | undefined> {
    const [row] = await getPreviousQuery(context.db).execute({ userId, bureau, fetchedAt });
    return row && decodeSnapshot(context, row);
}
