import type { LenderKind } from "@seedhi/core/api/lenders";
import { isNull, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { getExcludedValue, splitIntoBatches } from "../../platform/bulkWrite";
import { lenders } from "./tables";

export interface Lender {
    id: string;
    name: string;
    kind: LenderKind;
    grievanceContact: string | null;
    isPartner: boolean;
}

type LenderInput = Pick<Lender, "id" | "name" | "kind"> & Partial<Pick<Lender, "grievanceContact">>;

/** Selects a `Lender`. */
export const lenderColumns = {
    id: lenders.id,
    name: lenders.name,
    kind: lenders.kind,
    grievanceContact: lenders.grievanceContact,
    isPartner: sql<boolean>`${lenders.partnerEndpoint} is not null`,
};

export function listLenders({ db }: Context): Promise<Lender[]> {
    return db.select(lenderColumns).from(lenders).orderBy(lenders.id);
}

/** Leaves partners unchanged, because an operator entered their details. */
export async function upsertLenders(
    { db }: Context,
    inputs: readonly LenderInput[],
): Promise<void> {
    for (const batch of splitIntoBatches(inputs)) {
        await db
            .insert(lenders)
            .values(batch)
            .onConflictDoUpdate({
                target: lenders.id,
                set: {
                    name: getExcludedValue(lenders.name),
                    kind: getExcludedValue(lenders.kind),
                    grievanceContact: sql`coalesce(${getExcludedValue(lenders.grievanceContact)}, ${lenders.grievanceContact})`,
                },
                setWhere: isNull(lenders.partnerEndpoint),
            });
    }
}
