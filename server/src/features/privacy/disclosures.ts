import type { Disclosure } from "@seedhi/core/api/privacy";
import type { Context } from "../../context";
import { listBureauPulls } from "../score/pullLog";

export async function listDisclosures(context: Context, userId: string): Promise<Disclosure[]> {
    const pulls = await listBureauPulls(context, userId);
    return pulls.map(({ bureau, trigger, requestedAt }) => ({
        kind: "bureau_pull",
        bureau,
        isScheduled: trigger === "schedule",
        disclosedAt: requestedAt.toISOString(),
    }));
}
