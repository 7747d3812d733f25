import {
    exportDataEndpoint,
    getLegalInfoEndpoint,
    listDevicesEndpoint,
    listDisclosuresEndpoint,
    previewDeletionEndpoint,
    requestDeletionEndpoint,
    saveLanguageEndpoint,
    signOutAllDevicesEndpoint,
    signOutDeviceEndpoint,
} from "@seedhi/core/api/privacy";
import type { Context } from "../../context";
import type { Router } from "../../platform/router";
import { endDeviceSession, listDevices } from "../auth/devices";
import { endAllSessions } from "../auth/sessions";
import { updateUser } from "../profile/users";
import { exportUserData } from "./dataExport";
import { requestDeletion, summarizeDeletion } from "./deletion";
import { listDisclosures } from "./disclosures";

export function registerPrivacyRoutes(router: Router, context: Context): void {
    const { config } = context;
    router.addRoute(getLegalInfoEndpoint, () => ({
        grievanceOfficer: {
            name: config.GRIEVANCE_OFFICER_NAME,
            email: config.GRIEVANCE_EMAIL,
            phone: config.GRIEVANCE_PHONE,
        },
        termsUrl: config.TERMS_URL,
        privacyPolicyUrl: config.PRIVACY_POLICY_URL,
    }));
    router.addRoute(saveLanguageEndpoint, async ({ userId, body }) => {
        await updateUser(context, userId, { language: body.language });
        return {};
    });

    router.addRoute(listDevicesEndpoint, async ({ userId, sessionId }) => ({
        devices: await listDevices(context, { userId, sessionId }),
    }));
    router.addRoute(signOutDeviceEndpoint, async ({ userId, params }) => {
        await endDeviceSession(context, { userId, sessionId: params.id });
        return {};
    });
    router.addRoute(signOutAllDevicesEndpoint, async ({ userId }) => {
        await endAllSessions(context, userId);
        return {};
    });

    router.addRoute(listDisclosuresEndpoint, async ({ userId }) => ({
        disclosures: await listDisclosures(context, userId),
    }));
    router.addRoute(exportDataEndpoint, ({ userId }) => exportUserData(context, userId));
    router.addRoute(previewDeletionEndpoint, ({ userId }) => summarizeDeletion(context, userId));
    router.addRoute(requestDeletionEndpoint, ({ userId }) => requestDeletion(context, userId));
}
