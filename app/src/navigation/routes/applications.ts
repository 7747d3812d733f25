import type { ProductChoice } from "@seedhi/core/api/applications";
import ApplicationDetailScreen from "../../screens/applications/ApplicationDetailScreen";
import ApplicationsScreen from "../../screens/applications/ApplicationsScreen";
import ApplyScreen from "../../screens/applications/ApplyScreen";
import type { ScreenMap } from "../types";

export type ApplicationsRoutes = {
    Apply: ProductChoice;
    Applications: undefined;
    ApplicationDetail: { applicationId: string; wasAlreadyOpen?: boolean };
};

export const applicationsScreens: ScreenMap<ApplicationsRoutes> = {
    Apply: () => ApplyScreen,
    Applications: () => ApplicationsScreen,
    ApplicationDetail: () => ApplicationDetailScreen,
};
