import type { ApplicationFlag } from "@seedhi/core/api/applications";
import type {
    sendReplyEndpoint,
    SupportApplication,
    SupportCase,
} from "@seedhi/core/api/assistance";
import type { RequestOf } from "@seedhi/core/api/endpoint";
import { ApiError } from "@seedhi/core/api/errors";
import { eq } from "drizzle-orm";
import type { Context } from "../../context";
import { runInTransaction } from "../../platform/database";
import { createAlert } from "../alerts/service";
import {
    buildQueueEntries,
    clearFlag,
    getApplicantId,
    listFlaggedApplications,
    listSupportApplications,
} from "../applications/support";
import { getApplication } from "../applications/tracking";
import { getActiveUserForUpdate, getUser } from "../profile/users";
import { recordStaffAccess } from "../staff/accessLog";
import { maskPansInText } from "./maskPans";
import { dequeueMessages, insertMessage, listMessages, listWaitingThreads } from "./messages";
import { assistanceMessages } from "./tables";

const MAX_QUEUE_LENGTH = 200;

export async function getSupportQueue(context: Context) {
    return {
        waiting: await buildQueueEntries(
            context,
            await listWaitingThreads(context, MAX_QUEUE_LENGTH),
        ),
        flagged: await listFlaggedApplications(context, MAX_QUEUE_LENGTH),
    };
}

function maskLenderText(application: SupportApplication, ownPan?: string): SupportApplication {
    const { lenderRef, rejection } = application;
    return {
        ...application,
        lenderRef: lenderRef && maskPansInText(lenderRef, ownPan),
        rejection: rejection && { ...rejection, reason: maskPansInText(rejection.reason, ownPan) },
    };
}

export async function getSupportCase(
    context: Context,
    staffId: string,
    applicationId: string,
): Promise<SupportCase> {
    const userId = await getApplicantId(context, applicationId);
    await recordStaffAccess(context, { staffId, userId, action: "view" });

    const { profile, language, deletionRequestedAt } = await getUser(context, userId);
    const applications = await listSupportApplications(context, userId, applicationId);
    const messages = await listMessages(context, applicationId);
    return {
        user: { name: profile?.name ?? null, language, isLocked: deletionRequestedAt !== null },
        applications: applications.map((application) => maskLenderText(application, profile?.pan)),
        messages: messages.map((message) => ({
            ...message,
            body: maskPansInText(message.body, profile?.pan),
        })),
    };
}

export function sendExpertReply(
    context: Context,
    staffId: string,
    applicationId: string,
    { body, seenMessageCount }: RequestOf<typeof sendReplyEndpoint>["body"],
): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const userId = await getApplicantId(transaction, applicationId);
        await getActiveUserForUpdate(transaction, userId);
        // Refuses a repeated request, a colleague's parallel reply, and a reply that misses a question.
        const isInThread = eq(assistanceMessages.applicationId, applicationId);
        const messageCount = await transaction.db.$count(assistanceMessages, isInThread);
        if (messageCount !== seenMessageCount) throw new ApiError("thread_changed");

        await recordStaffAccess(transaction, { staffId, userId, action: "reply" });
        await dequeueMessages(transaction, isInThread);
        const messageId = await insertMessage(transaction, {
            applicationId,
            userId,
            staffId,
            body,
        });
        const { id, productName } = await getApplication(transaction, userId, applicationId);
        await createAlert(transaction, {
            userId,
            kind: "expert_reply",
            values: { productName },
            subjectId: id,
            dedupeKey: messageId,
        });
    });
}

export function resolveFlag(
    context: Context,
    staffId: string,
    applicationId: string,
    flag: ApplicationFlag,
): Promise<void> {
    return runInTransaction(context, async (transaction) => {
        const userId = await getApplicantId(transaction, applicationId);
        await recordStaffAccess(transaction, { staffId, userId, action: "resolve_flag" });
        await clearFlag(transaction, applicationId, flag);
    });
}
