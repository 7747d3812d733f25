import AlertsScreen from "../../screens/alerts/AlertsScreen";
import NotificationSettingsScreen from "../../screens/alerts/NotificationSettingsScreen";
import type { ScreenMap } from "../types";

export type AlertsRoutes = { Alerts: undefined; NotificationSettings: undefined };

export const alertsScreens: ScreenMap<AlertsRoutes> = {
    Alerts: () => AlertsScreen,
    NotificationSettings: () => NotificationSettingsScreen,
};
