import type { ResponseOf } from "@seedhi/core/api/endpoint";
import type { exportDataEndpoint } from "@seedhi/core/api/privacy";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import { getTableName } from "drizzle-orm";
import type { Context } from "../../context";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { listUserDataRules } from "../../platform/userData";

// One export decrypts every report of the user.
const EXPORT_LIMIT: QuotaLimit = {
    maxUses: 10,
    windowMs: DAY_MS,
    errorCode: "export_limit_reached",
};

export async function exportUserData(
    context: Context,
    userId: string,
): Promise<ResponseOf<typeof exportDataEndpoint>> {
    await consumeQuota(context, `data-export:${userId}`, [EXPORT_LIMIT]);

    const records: Record<string, object[]> = {};
    for (const rule of listUserDataRules(context)) {
        const rows = await context.db.select().from(rule.table).where(rule.matchUser(userId));
        records[getTableName(rule.table)] = rows.map(
            (row) => rule.exportRow?.(context, row) ?? row,
        );
    }
    return { exportedAt: context.clock.now().toISOString(), amountUnit: "paise", records };
}
