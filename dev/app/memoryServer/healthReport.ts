import { getHealthReportEndpoint } from "@seedhi/core/api/healthReport";
import { buildHealthReport } from "@seedhi/core/rules/healthReport/buildHealthReport";
import type { MemoryServer } from "./memoryServer";
import { fixedReport } from "./score";

export function addHealthReportRecords(server: MemoryServer): void {
    const experianReport = {
        ...fixedReport,
        bureau: "experian" as const,
        score: 741,
        accounts: fixedReport.accounts.slice(0, 1),
    };
    server.setHandler(getHealthReportEndpoint, ({ query }) =>
        query.bureau === "experian"
            ? buildHealthReport(experianReport, fixedReport)
            : buildHealthReport(fixedReport, experianReport),
    );
}
