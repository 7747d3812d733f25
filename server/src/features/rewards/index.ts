import { getRewardBalanceEndpoint, listRewardEntriesEndpoint } from "@seedhi/core/api/rewards";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { defineUserData } from "../../platform/userData";
import { getRewardBalance, listRewardEntries } from "./service";
import { rewardEntries } from "./tables";

export const rewardsFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(getRewardBalanceEndpoint, async ({ userId }) => ({
            balance: await getRewardBalance(context, userId),
        }));
        router.addRoute(listRewardEntriesEndpoint, ({ userId, query }) =>
            listRewardEntries(context, userId, query.cursor),
        );
    },
    userData: [
        defineUserData({
            table: rewardEntries,
            matchUser: (userId) => eq(rewardEntries.userId, userId),
            retention: "payment_records",
        }),
    ],
};
