import AssistanceScreen from "../../screens/assistance/AssistanceScreen";
import type { ScreenMap } from "../types";

export type AssistanceRoutes = { Assistance: { applicationId: string } };

export const assistanceScreens: ScreenMap<AssistanceRoutes> = {
    Assistance: () => AssistanceScreen,
};
