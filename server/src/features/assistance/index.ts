import {
    getSupportCaseEndpoint,
    getSupportQueueEndpoint,
    listMessagesEndpoint,
    resolveFlagEndpoint,
    sendMessageEndpoint,
    sendReplyEndpoint,
} from "@seedhi/core/api/assistance";
import { eq } from "drizzle-orm";
import type { Feature } from "../../feature";
import { handleEvent } from "../../platform/events";
import { defineUserData } from "../../platform/userData";
import { accountLocked } from "../profile/events";
import { decryptMessageBody, dequeueMessages } from "./messages";
import { getSupportCase, getSupportQueue, resolveFlag, sendExpertReply } from "./supportCases";
import { assistanceMessages } from "./tables";
import { listOwnMessages, sendUserMessage } from "./userThread";

export const assistanceFeature: Feature = {
    registerRoutes(router, context) {
        router.addRoute(listMessagesEndpoint, async ({ userId, params }) => ({
            messages: await listOwnMessages(context, userId, params.id),
        }));
        router.addRoute(sendMessageEndpoint, async ({ userId, params, body, idempotencyKey }) => {
            await sendUserMessage(context, userId, { params, body, idempotencyKey });
            return { messages: await listOwnMessages(context, userId, params.id) };
        });

        router.addRoute(getSupportQueueEndpoint, () => getSupportQueue(context));
        router.addRoute(getSupportCaseEndpoint, ({ staffId, params }) =>
            getSupportCase(context, staffId, params.id),
        );
        router.addRoute(sendReplyEndpoint, async ({ staffId, params, body }) => {
            await sendExpertReply(context, staffId, params.id, body);
            return {};
        });
        router.addRoute(resolveFlagEndpoint, async ({ staffId, params }) => {
            await resolveFlag(context, staffId, params.id, params.flag);
            return {};
        });
    },
    eventHandlers: [
        handleEvent(accountLocked, (transaction, { userId }) =>
            dequeueMessages(transaction, eq(assistanceMessages.userId, userId)),
        ),
    ],
    userData: [
        defineUserData({
            table: assistanceMessages,
            matchUser: (userId) => eq(assistanceMessages.userId, userId),
            retention: null,
            exportRow: (context, row) => ({
                applicationId: row.applicationId,
                isFromExpert: row.staffId !== null,
                body: decryptMessageBody(context, row),
                sentAt: row.sentAt,
            }),
        }),
    ],
};
