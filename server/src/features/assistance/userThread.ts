import type { Message, sendMessageEndpoint } from "@seedhi/core/api/assistance";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { DAY_MS } from "@seedhi/core/rules/calendar";
import type { Context } from "../../context";
import { createResourceOnce } from "../../platform/idempotency";
import { consumeQuota, type QuotaLimit } from "../../platform/quota";
import { getApplication } from "../applications/tracking";
import { getActiveUserForUpdate } from "../profile/users";
import { insertMessage, listMessages } from "./messages";

const MESSAGE_LIMIT: QuotaLimit = {
    maxUses: 100,
    windowMs: DAY_MS,
    errorCode: "message_limit_reached",
};

export async function listOwnMessages(
    context: Context,
    userId: string,
    applicationId: string,
): Promise<Message[]> {
    const application = await getApplication(context, userId, applicationId);
    return listMessages(context, application.id);
}

export async function sendUserMessage(
    context: Context,
    userId: string,
    { params, body, idempotencyKey }: RequestOf<typeof sendMessageEndpoint>,
): Promise<void> {
    const request = { userId, idempotencyKey, operation: `send-message:${params.id}`, body };
    await createResourceOnce(context, request, async (transaction) => {
        await getActiveUserForUpdate(transaction, userId);
        const application = await getApplication(transaction, userId, params.id);
        await consumeQuota(transaction, `message:${userId}`, [MESSAGE_LIMIT]);
        return insertMessage(transaction, {
            ...body,
            applicationId: application.id,
            userId,
            staffId: null,
        });
    });
}
