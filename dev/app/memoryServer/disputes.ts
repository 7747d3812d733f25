import type { CreditReport } from "@seedhi/core/api/creditReport";
import {
    createDisputeEndpoint,
    dismissFindingEndpoint,
    listDisputesEndpoint,
    recordFilingEndpoint,
    setDisputeOutcomeEndpoint,
    type Dispute,
    type DisputeTarget,
} from "@seedhi/core/api/disputes";
import { ApiError } from "@seedhi/core/api/errors";
import { getIndianDate } from "@seedhi/core/rules/calendar";
import { calculateDisputeClock } from "@seedhi/core/rules/disputes/disputeClock";
import { listFindings, resolveClaim } from "@seedhi/core/rules/disputes/findings";
import type { MemoryServer } from "./memoryServer";
import { fixedReport } from "./score";

const DISPUTE_ID = "00000000-0000-4000-8000-000000000301";

/** Serves the possible errors of `report`, and holds one dispute at a time. */
export function addDisputesRecords(server: MemoryServer, report: CreditReport = fixedReport): void {
    let dispute: Dispute | undefined;

    function createDispute(target: DisputeTarget, status: Dispute["status"]): Dispute {
        const claim = resolveClaim([report], target);
        if (!claim) throw new ApiError("entry_not_in_report");
        dispute = { id: DISPUTE_ID, bureau: target.bureau, claim, status, clock: null };
        return dispute;
    }

    function updateDispute(changes: Pick<Dispute, "status" | "clock">): Dispute {
        if (!dispute) throw new ApiError("not_found");
        dispute = { ...dispute, ...changes };
        return dispute;
    }

    server.setHandler(listDisputesEndpoint, () => {
        const disputes = dispute ? [dispute] : [];
        return { disputes, findings: listFindings([report], disputes) };
    });
    server.setHandler(createDisputeEndpoint, ({ body }) => createDispute(body, "draft"));
    server.setHandler(dismissFindingEndpoint, ({ body }) => createDispute(body, "dismissed"));
    server.setHandler(recordFilingEndpoint, ({ body }) => {
        const clock = calculateDisputeClock(body.filedOn, getIndianDate(new Date()));
        return updateDispute({ status: clock.remainingDays < 0 ? "overdue" : "filed", clock });
    });
    server.setHandler(setDisputeOutcomeEndpoint, ({ body }) =>
        updateDispute({ status: body.outcome ?? "draft", clock: null }),
    );
}
