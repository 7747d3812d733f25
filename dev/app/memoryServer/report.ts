import { createReportLinkEndpoint } from "@seedhi/core/api/report";
import type { MemoryServer } from "./memoryServer";

export const fixedReportLink = {
    url: "https://api.seedhi.example/score/report?token=fixed",
    expiresAt: "2027-01-08T04:31:00.000Z",
};

export function addReportRecords(server: MemoryServer): void {
    server.setHandler(createReportLinkEndpoint, () => fixedReportLink);
}
