import { addAlertsRecords } from "./alerts";
import { addApplicationsRecords } from "./applications";
import { addAssistanceRecords } from "./assistance";
import { addAuthRecords } from "./auth";
import { addBillsRecords } from "./bills";
import { addCardsRecords } from "./cards";
import { addDisputesRecords } from "./disputes";
import { addHealthReportRecords } from "./healthReport";
import { addInsightsRecords } from "./insights";
import { addInvestRecords } from "./invest";
import { addLoansRecords } from "./loans";
import { addOffersRecords } from "./offers";
import { addPaymentsRecords } from "./payments";
import { addPrivacyRecords } from "./privacy";
import { addReportRecords } from "./report";
import { addScoreRecords } from "./score";
import { createEmptyMemoryServer, type MemoryServer } from "./memoryServer";

/** The in-memory server of fixed records that the screen tests run against. */
export function createMemoryServer(): MemoryServer {
    const server = createEmptyMemoryServer();
    addAuthRecords(server);
    addScoreRecords(server);
    addInsightsRecords(server);
    addDisputesRecords(server);
    addHealthReportRecords(server);
    addAlertsRecords(server);
    addReportRecords(server);
    addPrivacyRecords(server);
    addCardsRecords(server);
    addOffersRecords(server);
    addApplicationsRecords(server);
    addLoansRecords(server);
    addAssistanceRecords(server);
    addPaymentsRecords(server);
    addBillsRecords(server);
    addInvestRecords(server);
    return server;
}
