import {
    createDisputeEndpoint,
    dismissFindingEndpoint,
    listDisputesEndpoint,
    recordFilingEndpoint,
    setDisputeOutcomeEndpoint,
} from "@seedhi/core/api/disputes";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { defineUserData } from "../../platform/userData";
import { reportStored } from "../score/events";
import {
    getDisputeOverview,
    recheckDisputes,
    recordFiling,
    updateDispute,
    upsertDispute,
} from "./service";
import { decodeDispute } from "./store";
import { disputes } from "./tables";

export const disputesFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listDisputesEndpoint, ({ userId }) => getDisputeOverview(context, userId));
        router.addRoute(createDisputeEndpoint, ({ userId, body }) =>
            upsertDispute(context, userId, body, null),
        );
        router.addRoute(dismissFindingEndpoint, ({ userId, body }) =>
            upsertDispute(context, userId, body, "dismissed"),
        );
        router.addRoute(recordFilingEndpoint, ({ userId, params, body }) =>
            recordFiling(context, userId, params.id, body.filedOn),
        );
        router.addRoute(setDisputeOutcomeEndpoint, ({ userId, params, body }) =>
            updateDispute(context, userId, params.id, body),
        );
    },
    eventHandlers: [handleEvent(reportStored, recheckDisputes)],
    userData: [
        defineUserData({
            table: disputes,
            matchUser: (userId) => eq(disputes.userId, userId),
            retention: null,
            exportRow: (context, row) => ({
                ...decodeDispute(context, row),
                filedOn: row.filedOn,
                createdAt: row.createdAt,
            }),
        }),
    ],
};
