import type { Bureau } from "@seedhi/core/api/creditReport";
import HealthReportScreen from "../../screens/healthReport/HealthReportScreen";
import ReportAccountScreen from "../../screens/healthReport/ReportAccountScreen";
import SubscriptionScreen from "../../screens/healthReport/SubscriptionScreen";
import type { ScreenMap } from "../types";

export type HealthReportRoutes = {
    HealthReport: { bureau?: Bureau } | undefined;
    ReportAccount: { bureau: Bureau; accountKey: string };
    Subscription: undefined;
};

export const healthReportScreens: ScreenMap<HealthReportRoutes> = {
    HealthReport: () => HealthReportScreen,
    ReportAccount: () => ReportAccountScreen,
    Subscription: () => SubscriptionScreen,
};
