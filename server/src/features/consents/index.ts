import {
    grantConsentEndpoint,
    listConsentsEndpoint,
    revokeConsentEndpoint,
} from "@seedhi/core/api/consents";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { defineUserData } from "../../platform/userData";
import { grantConsent, listConsents, revokeConsent } from "./service";
import { consents } from "./tables";

export const consentsFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listConsentsEndpoint, async ({ userId }) => ({
            consents: await listConsents(context, userId),
        }));
        router.addRoute(grantConsentEndpoint, ({ userId, body }) =>
            grantConsent(context, { userId, kind: body.kind }),
        );
        router.addRoute(revokeConsentEndpoint, ({ userId, params }) =>
            revokeConsent(context, userId, params.id),
        );
    },
    userData: [
        defineUserData({
            table: consents,
            matchUser: (userId) => eq(consents.userId, userId),
            retention: "consent_records",
        }),
    ],
};
