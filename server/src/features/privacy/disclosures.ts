import type { Disclosure } from "@seedhi/core/api/privacy";
import type { Context } from "../../context";
import { listLenderSharings } from "../applications/sharings";
import { listInvestorSharings } from "../invest/sharings";
import { listBureauPulls } from "../score/pullLog";

export async function listDisclosures(context: Context, userId: string): Promise<Disclosure[]> {
    const sharings = (await listLenderSharings(context, userId)).map(
        ({ lenderName, sharedFields, sharedAt }): Disclosure => ({
            kind: "lender_share",
            lenderName,
            sharedFields,
            disclosedAt: sharedAt,
        }),
    );
    const pulls = (await listBureauPulls(context, userId)).map(
        ({ bureau, trigger, requestedAt }): Disclosure => ({
            kind: "bureau_pull",
            bureau,
            isScheduled: trigger === "schedule",
            disclosedAt: requestedAt.toISOString(),
        }),
    );
    const orders = (await listInvestorSharings(context, userId)).map(
        ({ issuer, sharedAt }): Disclosure => ({
            kind: "investment_order",
            issuer,
            disclosedAt: sharedAt.toISOString(),
        }),
    );
    return [...sharings, ...pulls, ...orders].toSorted((a, b) =>
        b.disclosedAt.localeCompare(a.disclosedAt),
    );
}
