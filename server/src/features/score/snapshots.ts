import { deflateSync, inflateSync } from "node:zlib";
import type { Bureau, CreditReport } from "@seedhi/core/api/creditReport";
import { ApiError } from "@seedhi/core/api/errors";
import { and, desc, eq, lt, type SQL } from "drizzle-orm";
import type { Context } from "../../context";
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

async function findNewestSnapshot(
    context: Context,
    userId: string,
    ...conditions: SQL[]
): Promise<Snapshot | undefined> {
    const [row] = await context.db
        .select()
        .from(scoreSnapshots)
        .where(and(eq(scoreSnapshots.userId, userId), ...conditions))
        .orderBy(desc(scoreSnapshots.fetchedAt))
        .limit(1);
    return row && decodeSnapshot(context, row);
}

async function listLatestRows({ db, partners }: Context, userId: string): Promise<SnapshotRow[]> {
    const rows = await db
        .selectDistinctOn([scoreSnapshots.bureau])
        .from(scoreSnapshots)
        .where(eq(scoreSnapshots.userId, userId))
        .orderBy(scoreSnapshots.bureau, desc(scoreSnapshots.fetchedAt));
    // The query puts CIBIL first, and the stable sort keeps it there unless it has no score.
    return rows
        .filter(({ bureau }) => partners.bureaus.has(bureau))
        .sort((a, b) => Number(a.score === null) - Number(b.score === null));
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
    if (bureau) return findNewestSnapshot(context, userId, eq(scoreSnapshots.bureau, bureau));
    const [row] = await listLatestRows(context, userId);
    return row && decodeSnapshot(context, row);
}

/** Throws `not_found` unless the snapshot belongs to `userId`. */
export async function getSnapshot(
    context: Context,
    userId: string,
    snapshotId: string,
): Promise<Snapshot> {
    const snapshot = await findNewestSnapshot(context, userId, eq(scoreSnapshots.id, snapshotId));
    if (!snapshot) throw new ApiError("not_found");
    return snapshot;
}

/** The snapshot of the same user and bureau that precedes the given one. */
export function findPreviousSnapshot(
    context: Context,
    { userId, bureau, fetchedAt }: Snapshot,
): Promise<Snapshot | undefined> {
    return findNewestSnapshot(
        context,
        userId,
        eq(scoreSnapshots.bureau, bureau),
        lt(scoreSnapshots.fetchedAt, fetchedAt),
    );
}
