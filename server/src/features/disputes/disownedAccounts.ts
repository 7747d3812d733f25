import { getClaimEntry, isAccountDisowned } from "@seedhi/core/rules/disputes/claims";
import { listFindings } from "@seedhi/core/rules/disputes/findings";
import type { Context } from "../../context";
import { listLatestReports } from "./service";
import { listDisputes } from "./store";

/** The keys, in both bureaus' latest reports, of the accounts that the user says are not theirs. */
export async function listDisownedAccountKeys(context: Context, userId: string): Promise<string[]> {
    const disputes = (await listDisputes(context, userId)).filter(isAccountDisowned);
    if (disputes.length === 0) return [];

    const findings = listFindings(await listLatestReports(context, userId), disputes);
    const keys = [...disputes, ...findings]
        .filter(({ claim }) => claim.reason === "account_not_mine")
        .map(({ claim }) => getClaimEntry(claim).key);
    return [...new Set(keys)];
}
