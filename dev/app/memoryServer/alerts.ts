import {
    getAlertSummaryEndpoint,
    listAlertsEndpoint,
    markAlertReadEndpoint,
    markAllAlertsReadEndpoint,
    type Alert,
} from "@seedhi/core/api/alerts";
import type { MemoryServer } from "./memoryServer";

/** Serves `initialAlerts`, by default an empty inbox. */
export function addAlertsRecords(server: MemoryServer, initialAlerts: Alert[] = []): void {
    let alerts = initialAlerts;

    function markRead(alertId?: string) {
        alerts = alerts.map((alert) =>
            alertId === undefined || alert.id === alertId ? { ...alert, isRead: true } : alert,
        );
        return {};
    }

    server.setHandler(listAlertsEndpoint, () => ({ alerts }));
    server.setHandler(getAlertSummaryEndpoint, () => ({
        unreadCount: alerts.filter(({ isRead }) => !isRead).length,
        upcoming: [],
    }));
    server.setHandler(markAlertReadEndpoint, ({ params }) => markRead(params.id));
    server.setHandler(markAllAlertsReadEndpoint, () => markRead());
}
