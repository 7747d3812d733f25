import * as z from "zod";
import { defineEndpoint } from "./endpoint";
import { instantSchema } from "./fields";
import { definePageSchema, pageQuerySchema } from "./payments";

export const rewardsErrorStatuses = { points_not_redeemable: 409 } as const;

const rewardEntrySchema = z.object({
    id: z.uuid(),
    paymentId: z.uuid(),
    kind: z.enum(["earn", "redeem", "reversal"]),
    /** Signed. A positive reversal returns redeemed points, and a negative one undoes a reward. */
    points: z.int(),
    billerName: z.string(),
    createdAt: instantSchema,
});
export type RewardEntry = z.output<typeof rewardEntrySchema>;

export const getRewardBalanceEndpoint = defineEndpoint({
    method: "GET",
    path: "/rewards",
    summary: "Get the balance in points, which is negative after the reversal of spent points",
    access: "user",
    response: z.object({ balance: z.int() }),
});

export const listRewardEntriesEndpoint = defineEndpoint({
    method: "GET",
    path: "/rewards/entries",
    summary: "List one page of the reward ledger, newest first",
    access: "user",
    query: pageQuerySchema,
    response: definePageSchema(rewardEntrySchema),
});
