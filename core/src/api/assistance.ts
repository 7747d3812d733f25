import * as z from "zod";
import { applicationFlagSchema, applicationSchema } from "./applications";
import { defineEndpoint } from "./endpoint";
import { defineTextField, emptyResponseSchema, idParamsSchema, instantSchema } from "./fields";
import { interfaceLanguageSchema } from "./profile";

export const assistanceErrorStatuses = {
    message_limit_reached: 429,
    thread_changed: 409,
} as const;

const messageField = defineTextField(2000);

const messageSchema = z.object({
    id: z.uuid(),
    sender: z.enum(["user", "expert"]),
    expertName: z.string().nullable(),
    body: z.string(),
    sentAt: instantSchema,
});
export type Message = z.output<typeof messageSchema>;

const threadSchema = z.object({ messages: z.array(messageSchema) });

export const listMessagesEndpoint = defineEndpoint({
    method: "GET",
    path: "/applications/:id/messages",
    summary: "Read an application's assistance thread, oldest message first",
    access: "user",
    params: idParamsSchema,
    response: threadSchema,
});

export const sendMessageEndpoint = defineEndpoint({
    method: "POST",
    path: "/applications/:id/messages",
    summary: "Send a message to the experts",
    access: "user",
    idempotent: true,
    params: idParamsSchema,
    body: z.object({ body: messageField }),
    response: threadSchema,
});

/** Holds nothing about the user, because only opening a case is logged. */
const queueEntrySchema = applicationSchema
    .pick({ id: true, productName: true, lenderName: true })
    .extend({ queuedAt: instantSchema });
export type QueueEntry = z.output<typeof queueEntrySchema>;

export const getSupportQueueEndpoint = defineEndpoint({
    method: "GET",
    path: "/staff/queue",
    summary: "List the waiting threads and the flagged applications, oldest first",
    access: "staff",
    response: z.object({ waiting: z.array(queueEntrySchema), flagged: z.array(queueEntrySchema) }),
});

const supportApplicationSchema = applicationSchema
    .omit({ documents: true })
    .extend({ flag: applicationFlagSchema.nullable() });
export type SupportApplication = z.output<typeof supportApplicationSchema>;

const supportCaseSchema = threadSchema.extend({
    user: z.object({
        name: z.string().nullable(),
        language: interfaceLanguageSchema,
        isLocked: z.boolean(),
    }),
    /** The thread's application, then the user's other open or flagged ones. */
    applications: z.array(supportApplicationSchema),
});
export type SupportCase = z.output<typeof supportCaseSchema>;

export const getSupportCaseEndpoint = defineEndpoint({
    method: "GET",
    path: "/staff/applications/:id",
    summary: "Read an application's thread and its user's open applications. The access is logged",
    access: "staff",
    params: idParamsSchema,
    response: supportCaseSchema,
});

export const sendReplyEndpoint = defineEndpoint({
    method: "POST",
    path: "/staff/applications/:id/messages",
    summary: "Reply to a user, unless the thread has messages that the expert has not seen",
    access: "staff",
    params: idParamsSchema,
    body: z.object({ body: messageField, seenMessageCount: z.int32().min(0) }),
    response: emptyResponseSchema,
});

export const resolveFlagEndpoint = defineEndpoint({
    method: "DELETE",
    path: "/staff/applications/:id/flags/:flag",
    summary: "Mark an application's flag as handled. Its status does not change",
    access: "staff",
    params: idParamsSchema.extend({ flag: applicationFlagSchema }),
    response: emptyResponseSchema,
});
