import type { Bureau } from "@seedhi/core/api/creditReport";
import DisputeScreen from "../../screens/disputes/DisputeScreen";
import DisputesScreen from "../../screens/disputes/DisputesScreen";
import ReportEntriesScreen from "../../screens/disputes/ReportEntriesScreen";
import type { ScreenMap } from "../types";

export type DisputesRoutes = {
    Disputes: undefined;
    Dispute: { disputeId: string };
    ReportEntries: { section: "accounts" | "enquiries"; bureau?: Bureau };
};

export const disputesScreens: ScreenMap<DisputesRoutes> = {
    Disputes: () => DisputesScreen,
    Dispute: () => DisputeScreen,
    ReportEntries: () => ReportEntriesScreen,
};
