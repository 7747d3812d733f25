import { ApiError } from "@seedhi/core/api/errors";
import type { RewardEntry } from "@seedhi/core/api/rewards";
import type { Paise } from "@seedhi/core/rules/money";
import { calculateRedeemablePoints } from "@seedhi/core/rules/rewards";
import { and, desc, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { buildPage, matchPage, PAGE_QUERY_LIMIT } from "../../platform/pagination";
import { definePreparedQuery } from "../../platform/preparedQuery";
import { rewardEntries } from "./tables";

type PointsTransfer = Pick<RewardEntry, "paymentId" | "billerName" | "points"> & { userId: string };

const getBalanceQuery = definePreparedQuery("reward_balance", (db) =>
    db
        .select({ balanceAfter: rewardEntries.balanceAfter })
        .from(rewardEntries)
        .where(eq(rewardEntries.userId, sql.placeholder("userId")))
        .orderBy(desc(rewardEntries.sequence))
        .limit(1),
);

export async function getRewardBalance({ db }: Context, userId: string): Promise<number> {
    const [latest] = await getBalanceQuery(db).execute({ userId });
    return latest?.balanceAfter ?? 0;
}

/** `transaction` must hold the user's row lock, which keeps the running total exact. */
async function appendEntry(
    transaction: Context,
    kind: RewardEntry["kind"],
    { userId, paymentId, billerName, points }: PointsTransfer,
): Promise<void> {
    const balanceAfter = (await getRewardBalance(transaction, userId)) + points;
    await transaction.db
        .insert(rewardEntries)
        .values({
            userId,
            paymentId,
            billerName,
            kind,
            points,
            balanceAfter,
            createdAt: transaction.clock.now(),
        })
        .onConflictDoNothing();
}

export function earnPoints(transaction: Context, transfer: PointsTransfer): Promise<void> {
    return appendEntry(transaction, "earn", transfer);
}

export async function redeemPoints(
    transaction: Context,
    transfer: PointsTransfer,
    billAmount: Paise,
): Promise<void> {
    if (transfer.points === 0) return;
    const balance = await getRewardBalance(transaction, transfer.userId);
    if (transfer.points > calculateRedeemablePoints(balance, billAmount))
        throw new ApiError("points_not_redeemable");
    await appendEntry(transaction, "redeem", { ...transfer, points: -transfer.points });
}

/** Returns what a payment redeemed and takes back what it earned. A repeat changes nothing. */
export async function reversePoints(transaction: Context, paymentId: string): Promise<void> {
    const entries = await transaction.db
        .select()
        .from(rewardEntries)
        .where(and(eq(rewardEntries.paymentId, paymentId), ne(rewardEntries.kind, "reversal")))
        .orderBy(rewardEntries.sequence);
    for (const entry of entries)
        await appendEntry(transaction, "reversal", { ...entry, points: -entry.points });
}

export async function listRewardEntries({ db }: Context, userId: string, cursor?: string) {
    const rows = await db
        .select()
        .from(rewardEntries)
        .where(matchPage(rewardEntries, userId, cursor))
        .orderBy(desc(rewardEntries.sequence))
        .limit(PAGE_QUERY_LIMIT);
    return buildPage(rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })));
}
