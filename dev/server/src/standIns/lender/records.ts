import type { Submission } from "@seedhi/server/partners/lender/protocol";
import type { StandInEnvironment } from "../standIn";

export interface LenderRecord {
    applicationId: string;
    lenderId: string;
    /** Null when only the withdrawal arrived. */
    submission: Submission | null;
    reference: string | null;
    /** Counts every request that carried the submission, repeats included. */
    deliveryCount: number;
    isWithdrawn: boolean;
    /** The statuses that Seedhi has acknowledged. */
    reportedStatuses: string[];
}

export function openLenderRecords({ openStore }: StandInEnvironment): Map<string, LenderRecord> {
    return openStore<LenderRecord>("lender-applications");
}

/** Secrets that `add-partner` printed, by lender id. They verify incoming applications only. */
export function openLenderSecrets({ openStore }: StandInEnvironment): Map<string, string> {
    return openStore<string>("lender-secrets");
}
